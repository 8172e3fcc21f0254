import appConfig from '../../app.json';

export const APP_VERSION = appConfig.expo.version;

export const LINK_PREFIX = `${appConfig.expo.scheme}://`;

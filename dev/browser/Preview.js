import { createBrowserPlatform } from './createBrowserPlatform';
import App from '../../App';
import { i18n } from '../../src/locales';

const platform = createBrowserPlatform();

i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

export function Preview() {
  return <App platform={platform} />;
}

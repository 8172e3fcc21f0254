import { STACK_ROUTES, TAB_ROUTES } from './routes';
import { LINK_PREFIX } from '../config/appIdentity';

const mapPathsByName = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const LINKING = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: mapPathsByName(TAB_ROUTES) }, ...mapPathsByName(STACK_ROUTES) },
  },
};

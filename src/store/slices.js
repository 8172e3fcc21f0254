import { biometricsSlice } from './biometricsSlice';
import { downloadsSlice } from './downloadsSlice';
import { factsheetsSlice } from './factsheetsSlice';
import { favouritesSlice } from './favouritesSlice';
import { goalSlice } from './goalSlice';
import { networkSlice } from './networkSlice';
import { notificationsSlice } from './notificationsSlice';
import { portfoliosSlice } from './portfoliosSlice';
import { scenariosSlice } from './scenariosSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { storageStatusSlice } from './storageStatusSlice';

/** Each is stored whole under its own key, `persist:<name>`. */
export const PERSISTED_SLICES = [
  biometricsSlice,
  factsheetsSlice,
  favouritesSlice,
  goalSlice,
  notificationsSlice,
  portfoliosSlice,
  scenariosSlice,
  sessionSlice,
  settingsSlice,
];

export const TRANSIENT_SLICES = [downloadsSlice, networkSlice, storageStatusSlice];

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAuthSession } from './authSession';
import { backgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { calendar } from './calendar';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { documentExport } from './documentExport';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { linking } from './linking';
import { locale } from './locale';
import { network } from './network';
import { notifications } from './notifications';
import { savedFiles } from './savedFiles';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';
import { splashScreen } from './splashScreen';
import { API_URL } from '../config/api';
import { LINK_PREFIX } from '../config/appIdentity';

/** Returns the device adapters of a phone. The splash screen stays until `splashScreen.hide()`. */
export function createNativePlatform() {
  if (!API_URL) throw new Error('EXPO_PUBLIC_API_URL must be set to the URL of the API when bundling');
  splashScreen.preventAutoHide();
  return {
    apiUrl: API_URL,
    authSession: createAuthSession(`${LINK_PREFIX}auth`),
    backgroundTask,
    biometrics,
    calendar,
    crypto,
    documentExport,
    haptics,
    linking,
    locale,
    network,
    notifications,
    savedFiles,
    screenPrivacy,
    secureStore,
    splashScreen,
    storage: AsyncStorage,
    DatePicker,
    HtmlView,
  };
}

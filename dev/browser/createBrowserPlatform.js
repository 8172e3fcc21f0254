import AsyncStorage from '@react-native-async-storage/async-storage';

import { backgroundTask } from './backgroundTask';
import { biometrics } from './biometrics';
import { calendar } from './calendar';
import { DatePicker } from './DatePicker';
import { documentExport } from './documentExport';
import { HtmlView } from './HtmlView';
import { linking } from './linking';
import { notifications } from './notifications';
import { savedFiles } from './savedFiles';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';
import { API_URL } from '../../src/config/api';
import { createAuthSession } from '../../src/platform/authSession';
import { crypto } from '../../src/platform/crypto';
import { haptics } from '../../src/platform/haptics';
import { locale } from '../../src/platform/locale';
import { network } from '../../src/platform/network';
import { splashScreen } from '../../src/platform/splashScreen';

/** Returns the phone's adapters where their Expo modules run in a browser, and stand-ins for the others. */
export function createBrowserPlatform() {
  return {
    // Browser tests share one bundle, and each sets the address of its own server.
    apiUrl: window.previewApiUrl ?? API_URL,
    authSession: createAuthSession(`${window.location.origin}/auth`),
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

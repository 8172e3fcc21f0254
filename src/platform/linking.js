import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

const MAP_SEARCH_PREFIX = Platform.select({ ios: 'maps:?q=', android: 'geo:0,0?q=' });

/** Each function rejects if no installed app handles the request. */
export const linking = {
  openUrl: (url) => Linking.openURL(url),
  openMap: (address) => Linking.openURL(`${MAP_SEARCH_PREFIX}${encodeURIComponent(address)}`),
  openSettings: () => Linking.openSettings(),
};

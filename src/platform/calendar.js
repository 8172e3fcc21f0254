import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

// The system dialog needs no permission on Android, or from this version of iOS.
const PERMISSION_FREE_IOS_VERSION = 17;

export const calendar = {
  /**
   * Opens the system's new-event dialog with `{ title, startDate, endDate, timeZone, location, notes }`.
   * Rejects if calendar access is denied or no calendar app is installed.
   */
  async addEvent(event) {
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < PERMISSION_FREE_IOS_VERSION) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync(event);
  },
};

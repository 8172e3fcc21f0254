import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy');

afterEach(() => jest.resetAllMocks());

const CASES = Platform.select({
  ios: [
    ['16.7', 1],
    ['17.0', 0],
    ['26.1', 0],
  ],
  android: [[36, 0]],
});

test.each(CASES)(
  'system version %s opens the dialog after %i permission requests',
  async (version, requestCount) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const event = { title: 'Market outlook', startDate: new Date(0), endDate: new Date(1) };
    await calendar.addEvent(event);
    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(requestCount);
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(event);
  },
);

import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

import { COLORS } from '../theme';

const convertToLocalDate = (date) => (date ? DateTime.fromISO(date).toJSDate() : undefined);

/**
 * The system date picker, over calendar dates (`YYYY-MM-DD`). Android shows a dialog and calls `onClose` when it
 * ends. iOS shows an inline calendar, which also reports changes of month and year and therefore stays open.
 */
export function DatePicker({ value, minDate, maxDate, language, onChange, onClose }) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.select({ ios: 'inline', android: 'default' })}
      value={convertToLocalDate(value)}
      minimumDate={convertToLocalDate(minDate)}
      maximumDate={convertToLocalDate(maxDate)}
      locale={language}
      accentColor={COLORS.navy}
      themeVariant="light"
      onValueChange={(_event, date) => {
        if (Platform.OS === 'android') onClose();
        onChange(DateTime.fromJSDate(date).toISODate());
      }}
      onDismiss={onClose}
    />
  );
}

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { COLORS } from '../theme';

// The calendar has a fixed width, which exceeds a card's content on a small phone.
const INLINE_STYLE = { alignSelf: 'center' };

const convertToLocalDate = (date) => (date ? DateTime.fromISO(date).toJSDate() : undefined);

const getPickerOptions = ({ value, minDate, maxDate, onChange }) => ({
  mode: 'date',
  value: convertToLocalDate(value),
  minimumDate: convertToLocalDate(minDate),
  maximumDate: convertToLocalDate(maxDate),
  onValueChange: (_event, date) => onChange(DateTime.fromJSDate(date).toISODate()),
});

function InlineDatePicker({ language, ...props }) {
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      display="inline"
      locale={language}
      accentColor={COLORS.navy}
      themeVariant="light"
      style={INLINE_STYLE}
    />
  );
}

// The library's component would reset the user's selection on each render.
function DialogDatePicker({ onChange, onClose, ...props }) {
  const openDialog = useEffectEvent(() => {
    function handleChange(date) {
      onClose();
      onChange(date);
    }
    DateTimePickerAndroid.open({
      ...getPickerOptions({ ...props, onChange: handleChange }),
      onDismiss: onClose,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/**
 * The system date picker, over calendar dates (`YYYY-MM-DD`). Android shows a dialog and calls `onClose` when it
 * ends. iOS shows an inline calendar, which also reports changes of month and year and therefore stays open.
 */
export const DatePicker = Platform.select({ ios: InlineDatePicker, android: DialogDatePicker });

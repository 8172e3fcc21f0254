import { useState } from 'react';
import { Keyboard } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { styles } from './styles';
import { useFormField } from './useFormField';
import { useLocale } from '../../hooks/useLocale';
import { usePlatform } from '../../hooks/usePlatform';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

/** A date picker for the Formik field `name`, whose value is always a calendar date. */
export function DateField({ name, label, hint, minDate, maxDate }) {
  const { DatePicker } = usePlatform();
  const { language, formatDate } = useLocale();
  const { value, setValue, error } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${formatDate(value)}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[styles.control, isOpen && styles.focusedControl, error && styles.invalidControl]}
      >
        <AppText variant="heading" weight="regular" style={styles.dateText}>
          {formatDate(value)}
        </AppText>
        <Icon name="calendar-outline" />
      </Touchable>
      {isOpen && (
        <DatePicker
          label={label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          language={language}
          onChange={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

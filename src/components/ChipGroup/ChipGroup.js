import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';

const APPEARANCES = {
  card: { selected: [styles.cardSelected, 'onNavy'], unselected: [styles.cardUnselected, 'navy'] },
  header: { selected: [styles.headerSelected, 'navyDark'], unselected: [styles.headerUnselected, 'onNavy'] },
};

/**
 * Wrapping chips for `options`, `[{ value, label }]`, on a `card` or in the `header`.
 * If `value` is an array, any number can be selected and `onChange` receives the new array.
 */
export function ChipGroup({ label, options, value, onChange, variant = 'card' }) {
  const isMultiple = Array.isArray(value);

  function toggleOption(optionValue, isSelected) {
    if (!isMultiple) return onChange(optionValue);
    return onChange(isSelected ? value.filter((item) => item !== optionValue) : [...value, optionValue]);
  }

  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = isMultiple ? value.includes(option.value) : option.value === value;
        const [chipStyle, textColor] = APPEARANCES[variant][isSelected ? 'selected' : 'unselected'];
        return (
          <Touchable
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            onPress={() => toggleOption(option.value, isSelected)}
            style={styles.target}
          >
            <View style={[styles.chip, chipStyle]}>
              <AppText
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={textColor}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

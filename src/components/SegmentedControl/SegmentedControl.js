import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';

/** One choice among a few short `options`, `[{ value, label }]`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="caption"
                weight="medium"
                color={isSelected ? 'onNavy' : 'secondary'}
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

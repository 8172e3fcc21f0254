import { View } from 'react-native';

import { styles } from './styles';
import { COLORS, TONES } from '../../theme';
import { AppText } from '../AppText/AppText';

export function Badge({ label, tone = 'info' }) {
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: COLORS[TONES[tone].background] }]}>
        <AppText variant="caption" weight="medium" color={TONES[tone].color}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

import { View } from 'react-native';

import { styles } from './styles';
import { COLORS, TONES } from '../../theme';
import { Icon } from '../Icon/Icon';

export function IconTile({ icon, tone = 'info' }) {
  return (
    <View style={[styles.tile, { backgroundColor: COLORS[TONES[tone].background] }]}>
      <Icon name={icon} color={TONES[tone].color} />
    </View>
  );
}

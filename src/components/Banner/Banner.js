import { View } from 'react-native';

import { styles } from './styles';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { COLORS, TONES } from '../../theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

/** An inline notice. `action` is `{ label, onPress }`. */
export function Banner({ tone = 'info', icon = TONES[tone].icon, title, message, action, style }) {
  useVoiceOverAnnouncement(tone === 'error' && message);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: COLORS[TONES[tone].background] }, style]}
    >
      <Icon name={icon} color={TONES[tone].color} size={20} />
      <View style={styles.text}>
        {title && <AppText variant="strong">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="strong" color="navy" align="center">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

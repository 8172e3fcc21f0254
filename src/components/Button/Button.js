import { ActivityIndicator } from 'react-native';

import { styles } from './styles';
import { COLORS } from '../../theme';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

const LABEL_COLORS = { primary: 'onNavy', secondary: 'navy', gold: 'navyDark', danger: 'loss' };

/** `variant` is `primary`, `secondary`, `gold` (on navy) or `danger`. A pending button ignores presses. */
export function Button({ label, icon, variant = 'primary', disabled, isPending, style, ...touchableProps }) {
  const color = disabled ? 'secondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isPending}
      disabled={disabled || isPending}
      style={[styles.button, disabled ? styles.disabled : styles[variant], style]}
      {...touchableProps}
    >
      {isPending && <ActivityIndicator color={COLORS[color]} aria-hidden />}
      {icon && !isPending && <Icon name={icon} color={color} size={20} />}
      <AppText variant="strong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

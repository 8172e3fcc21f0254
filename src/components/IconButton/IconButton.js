import { ActivityIndicator } from 'react-native';

import { styles } from './styles';
import { COLORS } from '../../theme';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

const ICON_COLORS = { plain: 'secondary', tile: 'navy', header: 'onNavy' };

/** `variant` is `plain`, `tile` or `header`. `label` is read by screen readers. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isPending,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isPending ? (
        <ActivityIndicator color={COLORS[color]} aria-hidden />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

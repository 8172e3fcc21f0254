import { styles } from './styles';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

/** A low-emphasis action. Without `icon` it has a trailing chevron. */
export function TextButton({ label, icon, disabled, style, ...touchableProps }) {
  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="label" color="navy" style={styles.label}>
        {label}
      </AppText>
      {!icon && <Icon name="chevron-right" size={18} />}
    </Touchable>
  );
}

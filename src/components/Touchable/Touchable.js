import { Pressable } from 'react-native';

import { styles } from './styles';

/** The base of every control: a button role, a 44-point target and feedback while pressed. */
export function Touchable({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

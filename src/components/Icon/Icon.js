import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { COLORS } from '../../theme';

/** A decorative MaterialCommunityIcons glyph. `color` is a key of COLORS. */
export function Icon({ name, color = 'navy', size = 22, style }) {
  return <MaterialCommunityIcons name={name} color={COLORS[color]} size={size} style={style} aria-hidden />;
}

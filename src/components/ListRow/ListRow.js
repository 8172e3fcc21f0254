import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { IconTile } from '../IconTile/IconTile';
import { Touchable } from '../Touchable/Touchable';

/** A title with an optional icon, subtitle and `trailing` element. With `onPress`, `trailing` defaults to a chevron. */
export function ListRow({ icon, tone, title, subtitle, trailing, style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container accessible style={[styles.row, style]} {...containerProps}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (containerProps.onPress && <Icon name="chevron-right" color="secondary" />)}
    </Container>
  );
}

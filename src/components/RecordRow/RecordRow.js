import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Row } from '../Row/Row';
import { Touchable } from '../Touchable/Touchable';

/** An account, transaction or switch in a list: `title` beside the element `trailing`, above the non-empty `detailLines`. */
export function RecordRow({
  title,
  trailing,
  detailLines,
  icon = 'chevron-right',
  children,
  ...touchableProps
}) {
  return (
    <Touchable style={styles.row} {...touchableProps}>
      <Row>
        <AppText variant="label">{title}</AppText>
        {trailing}
      </Row>
      <View style={styles.details}>
        <AppText variant="caption" color="secondary" style={styles.detailText}>
          {detailLines.filter(Boolean).join('\n')}
        </AppText>
        <Icon name={icon} color="secondary" />
      </View>
      {children}
    </Touchable>
  );
}

import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';

/** A caption with an optional leading icon. */
export function IconLine({ icon, color = 'secondary', weight, children }) {
  return (
    <View style={styles.iconLine}>
      {icon && <Icon name={icon} color={color} size={16} style={styles.lineIcon} />}
      <AppText variant="caption" color={color} weight={weight} style={styles.lineText}>
        {children}
      </AppText>
    </View>
  );
}

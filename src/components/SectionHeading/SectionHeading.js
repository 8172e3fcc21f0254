import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';

export function SectionHeading({ title, subtitle, action, style }) {
  return (
    <View style={[styles.heading, style]}>
      <View style={styles.text}>
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { IconTile } from '../IconTile/IconTile';

/** A card that explains why there is no content. `action` holds the props of a Button for the next step. */
export function EmptyState({ icon, tone, title, message, action, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="heading" role="heading" aria-level={2} align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </View>
      {children}
      {action && <Button {...action} />}
    </Card>
  );
}

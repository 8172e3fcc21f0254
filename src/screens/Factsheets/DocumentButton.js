import { ActivityIndicator, View } from 'react-native';

import { styles } from './styles';
import { AppText, Badge, Icon, Touchable } from '../../components';
import { COLORS } from '../../theme';

/** The part of a row that opens a PDF. Without `onPress` there is none to open. `badges` are props of Badge. */
export function DocumentButton({ title, details, badges = [], isPending, onPress }) {
  const Container = onPress ? Touchable : View;
  const icon = onPress ? { name: 'file-pdf-box' } : { name: 'file-clock-outline', color: 'secondary' };
  return (
    <Container accessible aria-busy={isPending} onPress={onPress} style={styles.document}>
      <View style={styles.icon}>
        {isPending ? <ActivityIndicator color={COLORS.navy} aria-hidden /> : <Icon size={28} {...icon} />}
      </View>
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText variant="label" style={styles.name}>
            {title}
          </AppText>
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </View>
          )}
        </View>
        <AppText variant="caption" color="secondary">
          {details}
        </AppText>
      </View>
    </Container>
  );
}

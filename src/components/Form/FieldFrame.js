import { View } from 'react-native';

import { styles } from './styles';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { AppText } from '../AppText/AppText';

/** Puts `label` above a form control, and its `error` or else its `hint` below. */
export function FieldFrame({ label, hint, error, children }) {
  useVoiceOverAnnouncement(error && `${label}, ${error}`);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {Boolean(error || hint) && (
        <View aria-live={error ? 'polite' : undefined} collapsable={false}>
          <AppText variant="caption" color={error ? 'loss' : 'secondary'} role={error ? 'alert' : undefined}>
            {error || hint}
          </AppText>
        </View>
      )}
    </View>
  );
}

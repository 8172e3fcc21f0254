import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DialogOverlay } from './DialogOverlay';
import { styles } from './styles';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Columns } from '../Columns/Columns';

/** A question, shown while it is mounted. `confirmButton` holds the props of the confirming Button. */
export function ConfirmDialog({ title, message, confirmButton, cancelLabel, onCancel, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <DialogOverlay label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Card title={title} style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            {message && <AppText color="secondary">{message}</AppText>}
            {children}
            <Columns minColumnWidth={110}>
              <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
              <Button {...confirmButton} />
            </Columns>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </DialogOverlay>
  );
}

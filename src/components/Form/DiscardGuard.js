import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';

/** Asks before the user leaves a Formik form with unsaved changes. Navigation during submission passes. */
export function DiscardGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(dirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <ConfirmDialog
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmButton={{ label: t('common.discard'), variant: 'danger', onPress: discardChanges }}
        cancelLabel={t('common.keepEditing')}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}

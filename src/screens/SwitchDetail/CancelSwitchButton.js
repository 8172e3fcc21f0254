import { useState } from 'react';

import { AppText, Button, ConfirmDialog, showToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../hooks/useLocale';
import { cancelSwitch } from '../../services/switchService';

export function CancelSwitchButton({ switchRef }) {
  const { t, describeError } = useLocale();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [sendCancellation] = cancelSwitch.useMutation();

  const { run, isPending } = useAsyncAction(async () => {
    const { error } = await sendCancellation(switchRef);
    setIsConfirming(false);
    // A toast outlives this button, which the refreshed status can remove.
    if (error) showToast(describeError(error), { tone: 'error' });
    else showToast(t('switches.cancel.done'));
  });

  return (
    <>
      {!isOnline && (
        <AppText variant="caption" color="secondary" align="center">
          {t('switches.cancel.offline')}
        </AppText>
      )}
      <Button
        variant="danger"
        label={t('switches.cancel.action')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('switches.cancel.title')}
          message={t('switches.cancel.message')}
          confirmButton={{ label: t('switches.cancel.action'), variant: 'danger', isPending, onPress: run }}
          cancelLabel={t('switches.cancel.keep')}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

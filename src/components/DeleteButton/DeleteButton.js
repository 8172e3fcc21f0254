import { useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../hooks/useLocale';
import { Banner } from '../Banner/Banner';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { IconButton } from '../IconButton/IconButton';

/** An IconButton that asks `question` before it calls `onDelete`. If that rejects, the dialog shows the error. */
export function DeleteButton({ question, message, confirmLabel, onDelete, ...buttonProps }) {
  const { t, describeError } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const { run, isPending, error } = useAsyncAction(async () => {
    await onDelete();
    setIsConfirming(false);
  });
  return (
    <>
      <IconButton icon="trash-can-outline" onPress={() => setIsConfirming(true)} {...buttonProps} />
      {isConfirming && (
        <ConfirmDialog
          title={question}
          message={message}
          confirmButton={{
            label: confirmLabel ?? t('common.delete'),
            variant: 'danger',
            isPending,
            onPress: run,
          }}
          onCancel={() => setIsConfirming(false)}
        >
          {error && <Banner tone="error" message={describeError(error)} />}
        </ConfirmDialog>
      )}
    </>
  );
}

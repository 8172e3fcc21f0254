import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, ConfirmDialog } from '../../components';
import { signOut } from '../../store/sessionThunks';

export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" icon="logout" label={t('me.signOut')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('me.signOutTitle')}
          message={t('me.signOutMessage')}
          confirmButton={{ label: t('me.signOut'), onPress: () => dispatch(signOut()) }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

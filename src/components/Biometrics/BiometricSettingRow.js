import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { EnrolmentDialog } from './EnrolmentDialog';
import { getMethodIcon } from './methodIcon';
import { useBiometricCapability } from '../../hooks/useBiometricCapability';
import { useBiometricCredential } from '../../hooks/useBiometricCredential';
import { useIsOnline } from '../../hooks/useIsOnline';
import { biometricsDeclined } from '../../store/biometricsSlice';
import { OptionRow } from '../OptionRow/OptionRow';
import { showToast } from '../Toast/showToast';

export function BiometricSettingRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { availability = 'available', method } = useBiometricCapability();
  const { isEnabled, disable } = useBiometricCredential();
  const [isEnrolling, setIsEnrolling] = useState(false);

  const enrolmentStatus = availability === 'available' && !isOnline ? 'offline' : availability;
  // Disabling needs neither the sensor nor a connection.
  const status = isEnabled ? 'available' : enrolmentStatus;

  function disableUnlock() {
    dispatch(biometricsDeclined());
    disable();
    showToast(t('biometrics.disabled'));
  }

  const closeDialog = () => setIsEnrolling(false);
  return (
    <>
      <OptionRow
        role="switch"
        icon={getMethodIcon(method)}
        tone={status === 'available' ? 'info' : 'neutral'}
        title={t('biometrics.title')}
        subtitle={t(`biometrics.statuses.${status}`)}
        isChecked={isEnabled}
        disabled={status !== 'available'}
        onPress={isEnabled ? disableUnlock : () => setIsEnrolling(true)}
      />
      {isEnrolling && <EnrolmentDialog method={method} onCancel={closeDialog} onEnabled={closeDialog} />}
    </>
  );
}

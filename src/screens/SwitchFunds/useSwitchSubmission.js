import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBiometricCredential } from '../../hooks/useBiometricCredential';
import { usePlatform } from '../../hooks/usePlatform';
import { submitSwitch } from '../../services/switchService';

/**
 * Returns `{ run, isPending, error, isBiometricEnabled }`. `run({ otpCode })` submits `instruction` with a code,
 * and `run()` after a biometric check. Every attempt has the same idempotency key, so a retry after a lost
 * response receives the first attempt's reference.
 */
export function useSwitchSubmission(instruction, onSubmitted) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { crypto, haptics } = usePlatform();
  const biometrics = useBiometricCredential();
  const [idempotencyKey] = useState(crypto.generateUuid);

  async function sendInstruction(reauthentication) {
    const submission = { ...instruction, reauthentication, idempotencyKey };
    const { data, error } = await dispatch(submitSwitch.initiate(submission, { track: false }));
    if (error?.code === 'biometricRejected') await biometrics.disable();
    if (error) return { error };
    haptics.signalSuccess();
    onSubmitted(data);
    return {};
  }

  const action = useAsyncAction(async (codeValues) => {
    if (codeValues) return sendInstruction({ method: 'otp', otpCode: codeValues.otpCode });
    const { credential, error } = await biometrics.readCredential(t('switches.reauthentication.prompt'));
    return credential ? sendInstruction({ method: 'biometric', credential }) : { error };
  });

  return { ...action, isBiometricEnabled: biometrics.isEnabled };
}

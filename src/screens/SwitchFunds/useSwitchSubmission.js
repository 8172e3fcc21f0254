import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { getOtpFieldError } from '../../components/OtpField/otpForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBiometricCredential } from '../../hooks/useBiometricCredential';
import { useLocale } from '../../hooks/useLocale';
import { usePlatform } from '../../hooks/usePlatform';
import { submitSwitch } from '../../services/switchService';
import { delayPastDoubleTap } from '../../utils/doubleTap';

/**
 * Returns `{ run, isPending, error, isBiometricEnabled }`. `run` submits `instruction`: with a code as the
 * code form's `onSubmit`, or after a biometric check without arguments. Every attempt has the same idempotency
 * key, so a retry after a lost response receives the first attempt's reference.
 */
export function useSwitchSubmission(instruction, onSubmitted) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { crypto, haptics } = usePlatform();
  const biometrics = useBiometricCredential();
  const [idempotencyKey] = useState(crypto.generateUuid);

  async function sendInstruction(reauthentication) {
    const submission = { instruction, idempotencyKey, getReauthentication: () => reauthentication };
    const { data, error } = await delayPastDoubleTap(
      dispatch(submitSwitch.initiate(submission, { track: false })),
    );
    if (error?.code === 'biometricRejected') await biometrics.disable();
    if (error) return { error };
    haptics.signalSuccess();
    onSubmitted(data);
    return {};
  }

  async function submitWithCode({ otpCode }, { setFieldError }) {
    const { error } = await sendInstruction({ method: 'otp', otpCode });
    const otpFieldError = getOtpFieldError(error);
    if (!otpFieldError) return { error };
    setFieldError('otpCode', otpFieldError);
    return {};
  }

  async function submitWithBiometrics() {
    const { credential, error } = await biometrics.readCredential(t('switches.reauthentication.prompt'));
    return credential ? sendInstruction({ method: 'biometric', credential }) : { error };
  }

  const action = useAsyncAction((values, form) =>
    values ? submitWithCode(values, form) : submitWithBiometrics(),
  );
  return { ...action, isBiometricEnabled: biometrics.isEnabled };
}

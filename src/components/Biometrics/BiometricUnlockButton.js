import { useDispatch, useSelector } from 'react-redux';

import { getMethodIcon } from './methodIcon';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBiometricCapability } from '../../hooks/useBiometricCapability';
import { useLocale } from '../../hooks/useLocale';
import { selectIsBiometricEnabled } from '../../store/biometricsSlice';
import { unlockWithBiometrics } from '../../store/biometricThunks';
import { Banner } from '../Banner/Banner';
import { Button } from '../Button/Button';

function MethodButton(buttonProps) {
  const { t } = useLocale();
  const { method } = useBiometricCapability();
  return (
    <Button icon={getMethodIcon(method)} label={t(`biometrics.methods.${method}.unlock`)} {...buttonProps} />
  );
}

/** A failure that disables biometric unlock removes the button and leaves its explanation. */
export function BiometricUnlockButton() {
  const { t, describeError } = useLocale();
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectIsBiometricEnabled);
  const { run, isPending, error } = useAsyncAction(() =>
    dispatch(unlockWithBiometrics(t('biometrics.unlockPrompt'))),
  );
  return (
    <>
      {error && <Banner tone="error" message={describeError(error)} />}
      {isEnabled && <MethodButton isPending={isPending} onPress={run} />}
    </>
  );
}

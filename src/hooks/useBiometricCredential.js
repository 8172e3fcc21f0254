import { useDispatch, useSelector } from 'react-redux';

import { selectIsBiometricEnabled } from '../store/biometricsSlice';
import { disableBiometrics, readBiometricCredential } from '../store/biometricThunks';

/**
 * `readCredential(promptMessage)` resolves to `{ credential }`, `{ isCancelled: true }` or `{ error }`, and
 * disables biometrics if the phone has invalidated the credential. Call `disable()` on `biometricRejected`.
 * The credential must stay out of the Redux state.
 */
export function useBiometricCredential() {
  const dispatch = useDispatch();
  return {
    isEnabled: useSelector(selectIsBiometricEnabled),
    readCredential: (promptMessage) => dispatch(readBiometricCredential(promptMessage)),
    disable: () => dispatch(disableBiometrics()),
  };
}

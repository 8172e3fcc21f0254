import { deleteStoredCredential } from './biometricThunks';
import { memberRemoved } from './sessionSlice';

export const BIOMETRIC_LISTENERS = [
  { actionCreator: memberRemoved, effect: (_action, { extra }) => deleteStoredCredential(extra) },
];

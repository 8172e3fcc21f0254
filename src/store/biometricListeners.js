export const BIOMETRIC_LISTENERS = [];

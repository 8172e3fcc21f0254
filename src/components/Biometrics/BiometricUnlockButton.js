export function BiometricUnlockButton() {
  return null;
}

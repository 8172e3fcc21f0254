export function BiometricOffer() {
  return null;
}

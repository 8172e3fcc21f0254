export function BiometricSettingRow() {
  return null;
}

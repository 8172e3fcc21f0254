export function SwitchDetailScreen() {
  return null;
}

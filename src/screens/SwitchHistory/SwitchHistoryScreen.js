export function SwitchHistoryScreen() {
  return null;
}

export function SwitchFundsScreen() {
  return null;
}

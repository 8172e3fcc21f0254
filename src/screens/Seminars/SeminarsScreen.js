export function SeminarsScreen() {
  return null;
}

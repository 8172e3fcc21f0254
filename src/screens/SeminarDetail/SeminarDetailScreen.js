export function SeminarDetailScreen() {
  return null;
}

export function NextSeminarCard() {
  return null;
}

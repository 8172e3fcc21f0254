export function FactsheetsScreen() {
  return null;
}

export function FactsheetButton() {
  return null;
}

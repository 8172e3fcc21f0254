export function LedgerEntryEditorScreen() {
  return null;
}

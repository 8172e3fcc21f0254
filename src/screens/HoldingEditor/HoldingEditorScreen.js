export function HoldingEditorScreen() {
  return null;
}

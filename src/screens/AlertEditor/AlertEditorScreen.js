export function AlertEditorScreen() {
  return null;
}

export function GoalEditorScreen() {
  return null;
}

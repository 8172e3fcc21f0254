export function GoalCard() {
  return null;
}

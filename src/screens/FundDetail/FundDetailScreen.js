export function FundDetailScreen() {
  return null;
}

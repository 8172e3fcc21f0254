export function PortfolioDetailScreen() {
  return null;
}

export function PortfoliosScreen() {
  return null;
}

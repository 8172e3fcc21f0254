export function PendingSwitchBanner() {
  return null;
}

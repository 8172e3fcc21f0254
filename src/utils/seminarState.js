const FEW_SEATS_COUNT = 5;

export const isBeforeStart = (phase) => phase === 'open' || phase === 'closed';
export const isOver = (phase) => phase === 'ended' || phase === 'cancelled';

/** Returns the one change that the member can make to `seminar` in `phase`, or null. */
export function getAvailableAction({ registered, waitlistPosition, seatsLeft }, phase) {
  if (registered) return isBeforeStart(phase) ? 'unregister' : null;
  if (phase !== 'open') return null;
  if (waitlistPosition) return 'leaveWaitlist';
  return seatsLeft > 0 ? 'register' : 'joinWaitlist';
}

/** Returns `{ name, tone, icon? }`, where `name` is a key of the `seminars.status` texts. */
export function getSeminarStatus({ registered, waitlistPosition, seatsLeft }, phase) {
  if (phase === 'cancelled') return { name: 'cancelled', tone: 'error', icon: 'close-circle' };
  if (phase === 'ended') return { name: 'ended', tone: 'neutral' };
  if (registered) {
    const openName = seatsLeft > 0 ? 'registeredWithSeats' : 'registeredFull';
    const name = { open: openName, closed: 'registered', started: 'registeredStarted' }[phase];
    return { name, tone: 'success', icon: 'check-circle' };
  }
  if (phase === 'started') return { name: 'started', tone: 'neutral' };
  if (phase === 'closed')
    return { name: waitlistPosition ? 'closedWhileWaiting' : 'closed', tone: 'neutral' };
  if (waitlistPosition) return { name: 'waiting', tone: 'info', icon: 'account-clock' };
  if (seatsLeft === 0) return { name: 'full', tone: 'neutral' };
  return { name: 'seatsLeft', tone: seatsLeft <= FEW_SEATS_COUNT ? 'warning' : 'neutral' };
}

/** Returns the key of the `seminars.outcomes` text for `seminar` as `action` left it. */
export function getOutcomeName(action, { registered, waitlistPosition }) {
  if (registered) return action === 'register' ? 'registered' : 'seatAssigned';
  if (waitlistPosition) return 'waiting';
  return action === 'unregister' ? 'unregistered' : 'leftWaitlist';
}

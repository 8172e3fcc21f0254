import { parseDecimal } from '@banyan/domain/decimals';
import { changesDirection, changesHoldings, omitZeroPercents } from '@banyan/domain/switchRules';

export const STEP_NAMES = ['type', 'targets', 'review', 'reauthentication'];

/** Returns `requestedStepName`, or the earlier step that shows why the member cannot be there. */
export function resolveStepName(requestedStepName, { isAcknowledged, hasPendingSwitch }) {
  // On the last step, the pending switch can be this submission, whose retry returns its reference.
  if (requestedStepName === 'reauthentication') return isAcknowledged ? requestedStepName : 'review';
  return hasPendingSwitch ? 'type' : requestedStepName;
}

/** Parses a percentage as typed, such as `５０％`. An empty field is 0, and text that is not a number is NaN. */
export function parsePercent(text = '') {
  const numberText = text.replace(/[%％]\s*$/, '').trim();
  return numberText ? Number(parseDecimal(numberText) ?? NaN) : 0;
}

/** Returns the non-zero targets among `fundIds`, largest first. */
export function buildTargets(fundIds, percentTexts) {
  const targets = fundIds.map((fundId) => ({ fundId, percent: parsePercent(percentTexts[fundId]) }));
  return omitZeroPercents(targets).sort((left, right) => right.percent - left.percent);
}

/** Returns the names of the account's allocations, `holdings` and `direction`, that a switch of `type` replaces. */
export function listAllocationNames(type) {
  return [changesHoldings(type) && 'holdings', changesDirection(type) && 'direction'].filter(Boolean);
}

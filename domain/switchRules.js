export const SWITCH_TYPES = ['rebalance', 'direction', 'both'];

/** An account has at most one switch in these statuses. */
export const PENDING_STATUSES = ['Submitted', 'Processing'];

export const TARGET_TOTAL = 100;

export const changesHoldings = (type) => type !== 'direction';

export const changesDirection = (type) => type !== 'rebalance';

/** An account without a direction follows the Default Investment Strategy too. */
export const followsDefaultStrategy = (account) => account.directionStrategy !== 'custom';

export const isTargetPercent = (percent) =>
  Number.isInteger(percent) && percent >= 0 && percent <= TARGET_TOTAL;

export const sumTargets = (targets) => targets.reduce((total, { percent }) => total + percent, 0);

export const omitZeroPercents = (items) => items.filter(({ percent }) => Number(percent) !== 0);

/** Compares `allocation`, `[{ fundId, percent }]` of holdings or a direction, with `targets`, in any order. */
export function matchesTargets(allocation, targets) {
  const percentsByFundId = new Map(omitZeroPercents(targets).map(({ fundId, percent }) => [fundId, percent]));
  return (
    allocation.length === percentsByFundId.size &&
    allocation.every(({ fundId, percent }) => Number(percent) === percentsByFundId.get(fundId))
  );
}

/** Returns the error code that rules out every switch of `type` for `account`, or null. */
export function findTypeError(type, account) {
  if (account.status === 'closed') return 'switchAccountClosed';
  return changesHoldings(type) && account.holdings.length === 0 ? 'switchNothingToRebalance' : null;
}

function findTargetError(targets, schemeFundIds) {
  const fundIds = targets.map(({ fundId }) => fundId);
  if (!targets.every(({ percent }) => isTargetPercent(percent))) return 'switchPercentInvalid';
  if (new Set(fundIds).size < fundIds.length) return 'switchFundRepeated';
  if (!fundIds.every((fundId) => schemeFundIds.includes(fundId))) return 'switchFundOutsideScheme';
  return sumTargets(targets) === TARGET_TOTAL ? null : 'switchTotalInvalid';
}

// Choosing the default strategy's own split is a change, because it ends the automatic de-risking.
function hasChange({ type, targets }, account) {
  const isNewDirection = followsDefaultStrategy(account) || !matchesTargets(account.direction, targets);
  return (
    (changesDirection(type) && isNewDirection) ||
    (changesHoldings(type) && !matchesTargets(account.holdings, targets))
  );
}

/**
 * Returns the API error code of the first rule that `instruction`, `{ type, targets }`, breaks, or null.
 * `account` is an item of `accounts` in `GET /account`.
 */
export function findSwitchError(instruction, { account, schemeFundIds }) {
  return (
    findTypeError(instruction.type, account) ??
    findTargetError(instruction.targets, schemeFundIds) ??
    (hasChange(instruction, account) ? null : 'switchUnchanged')
  );
}

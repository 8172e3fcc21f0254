/**
 * Selects from the `GET /account` response the figures of `accountNo`, or the pooled figures without one.
 * `account` is set where the view covers exactly one account, and `accounts` lists those that it covers.
 */
export function selectAccountView(overview, accountNo) {
  const account =
    overview.accounts.length === 1
      ? overview.accounts[0]
      : overview.accounts.find((candidate) => candidate.accountNo === accountNo);
  const { vestedBalance, returns, sourceBalances, holdings, latestContribution } = account ?? overview;
  return {
    account,
    accounts: account ? [account] : overview.accounts,
    balance: account ? account.balance : overview.totalBalance,
    vestedBalance,
    returns,
    sourceBalances,
    holdings,
    latestContribution,
  };
}

/** Returns the funds of an account's direction, then its other holdings, each with both percentages. */
export function compareDirectionWithHoldings({ direction, holdings }) {
  const findPercent = (items, fundId) => items.find((item) => item.fundId === fundId)?.percent ?? '0';
  return listFundIds([...direction, ...holdings]).map((fundId) => ({
    fundId,
    directionPercent: findPercent(direction, fundId),
    heldPercent: findPercent(holdings, fundId),
  }));
}

export function listFundIds(items) {
  return [...new Set(items.map((item) => item.fundId))];
}

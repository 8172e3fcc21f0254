import { findAccount, listOpenAccounts, sortClosedLast } from '../../utils/accounts';

/**
 * Selects from the `GET /account` response the figures of `accountNo`, or the pooled figures without one.
 * `account` is set where the view covers exactly one account, and `accounts` lists those that it covers.
 */
export function selectAccountView(overview, accountNo) {
  const account =
    overview.accounts.length === 1 ? overview.accounts[0] : findAccount(overview.accounts, accountNo);
  const { vestedBalance, returns, sourceBalances, holdings, latestContribution } = account ?? overview;
  return {
    account,
    accounts: account ? [account] : sortClosedLast(overview.accounts),
    balance: account ? account.balance : overview.totalBalance,
    vestedBalance,
    returns,
    sourceBalances,
    holdings,
    latestContribution,
  };
}

/**
 * Returns the latest contribution of each current employer, so that a later payment into another account cannot
 * hide an overdue one. Without any, it returns the view's latest contribution, if there is one.
 */
export function listLatestContributions({ accounts, latestContribution }) {
  const employerContributions = listOpenAccounts(accounts)
    .filter((account) => account.type === 'contribution' && account.latestContribution)
    .map((account) => account.latestContribution);
  return employerContributions.length > 0 ? employerContributions : [latestContribution].filter(Boolean);
}

export const isClosed = (account) => account.status === 'closed';

export function listOpenAccounts(accounts) {
  return accounts.filter((account) => !isClosed(account));
}

export function sortClosedLast(accounts) {
  return [...listOpenAccounts(accounts), ...accounts.filter(isClosed)];
}

export function findAccount(accounts, accountNo) {
  return accounts.find((account) => account.accountNo === accountNo);
}

import { calculateBalances, formatHoldings, formatSourceBalances, sumBalances } from './balances.js';
import { formatAmount, formatPercent } from './fixedPoint.js';
import { mergeLedgers } from './ledger.js';
import { calculateReturns } from './returns.js';
import { formatDay } from './timeSeries.js';

function getStatus(ledger, holdings) {
  if (ledger.funds.length === 0) return 'new';
  return holdings.length === 0 ? 'closed' : 'active';
}

function formatLatestContribution({ accountNo, ledger }) {
  if (!ledger.latestContribution) return null;
  const { day, contributionPeriod, amount } = ledger.latestContribution;
  return { accountNo, date: formatDay(day), contributionPeriod, amount: formatAmount(amount) };
}

/** Of contributions on one date it selects the last account's, which the transaction list shows first. */
function findLatestContribution(accounts) {
  return accounts
    .map((account) => account.latestContribution)
    .reduce((latest, candidate) => (!latest || candidate?.date >= latest.date ? candidate : latest), null);
}

function describeAccount(account, balances, valuation, asOf) {
  const returns = calculateReturns(account.ledger, valuation);
  const maxReturn = returns.find(({ period }) => period === 'Max');
  return {
    accountNo: account.accountNo,
    schemeId: account.schemeId,
    type: account.type,
    employerName: account.employerName,
    status: getStatus(account.ledger, balances.holdings),
    balance: formatAmount(balances.balance),
    vestedBalance: formatAmount(balances.vestedBalance),
    vestingPercent: formatPercent(account.vestingPercent),
    asOf,
    rateOfReturn: maxReturn?.rateOfReturn ?? null,
    rorPeriodStart: maxReturn?.startDate ?? null,
    rorPeriodEnd: maxReturn?.endDate ?? null,
    returns,
    sourceBalances: formatSourceBalances(balances.sourceBalances),
    holdings: formatHoldings(balances.holdings),
    latestContribution: formatLatestContribution(account),
    directionStrategy: account.directionStrategy,
    directionEffectiveDate: account.directionEffectiveDate,
    direction: account.direction,
  };
}

/** Builds the body of `GET /account` from the result of `readPortfolio`. `asOf` is an ISO time. */
export function buildOverview({ member, accounts, valuation }, asOf) {
  const accountBalances = accounts.map((account) => calculateBalances(account, valuation));
  const totals = sumBalances(accountBalances);
  const descriptions = accounts.map((account, index) =>
    describeAccount(account, accountBalances[index], valuation, asOf),
  );
  return {
    member,
    asOf,
    valuationDate: valuation.valuationDay === null ? null : formatDay(valuation.valuationDay),
    totalBalance: formatAmount(totals.balance),
    vestedBalance: formatAmount(totals.vestedBalance),
    returns:
      accounts.length === 1
        ? descriptions[0].returns
        : calculateReturns(mergeLedgers(accounts.map((account) => account.ledger)), valuation),
    sourceBalances: formatSourceBalances(totals.sourceBalances),
    holdings: formatHoldings(totals.holdings),
    latestContribution: findLatestContribution(descriptions),
    accounts: descriptions,
  };
}

import { listOpenAccounts } from '../../../utils/accounts';
import { disambiguateFundNames } from '../../../utils/allocations';
import { formatAmount, formatPercent, formatPrice, formatUnits } from '../../../utils/formatNumbers';
import { html } from '../../../utils/html';
import { applyKindSign } from '../../../utils/transactions';

const SIGNED = { isSigned: true };

function describeRate({ rateOfReturn, annualised }, t) {
  if (rateOfReturn === null) return t('account.return.unavailable');
  return `${formatPercent(rateOfReturn, SIGNED)} ${t(annualised ? 'account.return.annualised' : 'account.return.cumulative')}`;
}

function createSummaryTable({ view, periodReturn }, { t }) {
  const { openingValue, inflows, outflows, gain, closingValue } = periodReturn;
  return {
    title: t('statement.summary'),
    textColumnCount: 1,
    rows: [
      [t('account.return.openingValue'), formatAmount(openingValue)],
      [t('account.return.inflows'), formatAmount(inflows, SIGNED)],
      [t('account.return.outflows'), formatAmount(`-${outflows}`)],
      [t(Number(gain) < 0 ? 'account.return.loss' : 'account.return.gain'), formatAmount(gain, SIGNED)],
      [t('account.return.closingValue'), formatAmount(closingValue)].map(
        (cell) => html`<strong>${cell}</strong>`,
      ),
      [t('account.vested.title'), formatAmount(view.vestedBalance)],
      [t('account.return.title'), describeRate(periodReturn, t)],
    ],
  };
}

function createAccountTable({ view, funds }, { t }) {
  return {
    title: t('account.yourAccounts'),
    columns: ['account', 'accountType', 'scheme', 'employer', 'balance'],
    textColumnCount: 4,
    rows: view.accounts.map(({ accountNo, type, schemeId, employerName, balance }) => [
      accountNo,
      t(`account.types.${type}`),
      funds.getSchemeName(schemeId),
      employerName,
      formatAmount(balance),
    ]),
  };
}

function createHoldingTable({ view, funds }, { t, formatDate }) {
  const { getFundName } = disambiguateFundNames(funds, view.holdings);
  return {
    title: t('account.holdings.title'),
    columns: ['fund', 'priceDate', 'units', 'price', 'value', 'percent'],
    textColumnCount: 1,
    rows: view.holdings.map(({ fundId, navDate, units, nav, value, percent }) => [
      getFundName(fundId),
      formatDate(navDate),
      formatUnits(units),
      formatPrice(nav),
      formatAmount(value),
      formatPercent(percent),
    ]),
  };
}

function createDirectionTable({ view, funds }, { t }) {
  return {
    title: t('account.direction.title'),
    columns: ['account', 'fund', 'percent'],
    textColumnCount: 2,
    rows: listOpenAccounts(view.accounts).flatMap(({ accountNo, direction }) =>
      direction.map(({ fundId, percent }) => [accountNo, funds.getFundName(fundId), `${percent}%`]),
    ),
  };
}

function createSourceTable({ view }, { t }) {
  return {
    title: t('account.sources.title'),
    textColumnCount: 1,
    rows: view.sourceBalances.map(({ contributionSource, balance }) => [
      t(`account.sources.names.${contributionSource}`),
      formatAmount(balance),
    ]),
  };
}

function createTransactionTable({ transactions }, { t, formatDate }) {
  return {
    title: t('transactions.title'),
    columns: ['date', 'account', 'kind', 'payrollMonth', 'amount'],
    textColumnCount: 4,
    rows: transactions.map(({ date, accountNo, kind, contributionPeriod, amount }) => [
      formatDate(date),
      accountNo,
      t(`transactions.kinds.${kind}`),
      contributionPeriod && formatDate(contributionPeriod, 'shortMonth'),
      formatAmount(applyKindSign(kind, amount), SIGNED),
    ]),
  };
}

const TABLE_FACTORIES = [
  createSummaryTable,
  createAccountTable,
  createHoldingTable,
  createSourceTable,
  createDirectionTable,
  createTransactionTable,
];

/** Returns the statement's non-empty tables. The columns after the first `textColumnCount` hold figures. */
export function createStatementTables(statement, locale) {
  return TABLE_FACTORIES.map((createTable) => createTable(statement, locale)).filter(
    ({ rows }) => rows.length > 0,
  );
}

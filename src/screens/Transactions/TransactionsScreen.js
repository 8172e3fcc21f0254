import { groups } from 'd3-array';
import { useMemo, useState } from 'react';

import { TransactionRow } from './TransactionRow';
import { ChipGroup, EmptyState, SectionListScreen } from '../../components';
import { AccountSelector } from '../../components/AccountSelector/AccountSelector';
import { AmountVisibilityButton } from '../../components/AmountVisibilityButton/AmountVisibilityButton';
import { useAccount } from '../../hooks/useAccount';
import { useFunds } from '../../hooks/useFunds';
import { useLocale } from '../../hooks/useLocale';
import { combineResources, usePagedResource } from '../../hooks/useResource';
import { getTransactions } from '../../services/accountService';

const KINDS_BY_FILTER = {
  all: undefined,
  contributions: ['contribution'],
  switches: ['switchIn', 'switchOut'],
  transfers: ['transferIn', 'transferOut'],
  withdrawals: ['withdrawal', 'forfeiture'],
  fees: ['fee', 'rebate'],
};

export function TransactionsScreen({ route }) {
  const { t, formatDate } = useLocale();
  const [accountNo, setAccountNo] = useState(route.params?.accountNo);
  const [kindFilter, setKindFilter] = useState('all');
  const funds = useFunds();
  const overview = useAccount();
  const transactions = usePagedResource(getTransactions, { accountNo, kinds: KINDS_BY_FILTER[kindFilter] });
  const resource = combineResources(transactions, overview, funds);
  const accounts = overview.data?.accounts ?? [];
  const isFiltered = kindFilter !== 'all' || (accountNo !== undefined && accounts.length > 1);

  const sections = useMemo(
    () =>
      groups(resource.data ?? [], ({ date }) => date.slice(0, 7)).map(([month, items]) => ({
        title: formatDate(month, 'month'),
        items,
      })),
    [resource.data, formatDate],
  );

  function clearFilters() {
    setAccountNo(undefined);
    setKindFilter('all');
  }

  return (
    <SectionListScreen
      title={t('transactions.title')}
      actions={<AmountVisibilityButton />}
      headerContent={<AccountSelector accounts={accounts} accountNo={accountNo} onChange={setAccountNo} />}
      resource={resource}
      listHeader={
        <ChipGroup
          label={t('statement.columns.kind')}
          options={Object.keys(KINDS_BY_FILTER).map((value) => ({
            value,
            label: t(`transactions.filters.${value}`),
          }))}
          value={kindFilter}
          onChange={setKindFilter}
        />
      }
      sections={sections}
      renderItem={(transaction) => (
        <TransactionRow transaction={transaction} accounts={accounts} funds={funds} />
      )}
      emptyState={
        <EmptyState
          icon="history"
          title={t('transactions.emptyTitle')}
          message={t(isFiltered ? 'transactions.emptyFiltered' : 'transactions.emptyMessage')}
          action={
            isFiltered && { label: t('common.clearFilters'), variant: 'secondary', onPress: clearFilters }
          }
        />
      }
    />
  );
}

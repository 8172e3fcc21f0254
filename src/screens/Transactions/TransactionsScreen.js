import { getMonth } from '@banyan/domain/dates';
import { groups } from 'd3-array';
import { useMemo, useState } from 'react';

import { KindFilter, KINDS_BY_FILTER } from './KindFilter';
import { TransactionRow } from './TransactionRow';
import { EmptyState, SectionListScreen, useScrollReset } from '../../components';
import { AccountSelector } from '../../components/AccountSelector/AccountSelector';
import { AmountVisibilityButton } from '../../components/AmountVisibilityButton/AmountVisibilityButton';
import { useAccount } from '../../hooks/useAccount';
import { useCachedFunds } from '../../hooks/useFunds';
import { useLocale } from '../../hooks/useLocale';
import { combineResources, usePagedResource } from '../../hooks/useResource';
import { getTransactions } from '../../services/accountService';
import { findAccount } from '../../utils/accounts';

export function TransactionsScreen({ route }) {
  const { t, formatDate } = useLocale();
  const [requestedAccountNo, setRequestedAccountNo] = useState(route.params?.accountNo);
  const [kindFilter, setKindFilter] = useState('all');
  const funds = useCachedFunds();
  const overview = useAccount();
  const accounts = overview.data?.accounts ?? [];
  // The route can name another member's account: it outlives a session, and it is a deep link.
  const isUnknownAccount = overview.data && !findAccount(accounts, requestedAccountNo);
  const accountNo = isUnknownAccount ? undefined : requestedAccountNo;
  const transactions = usePagedResource(getTransactions, { accountNo, kinds: KINDS_BY_FILTER[kindFilter] });
  const resource = combineResources(transactions, overview, funds);
  const listRef = useScrollReset(accountNo, kindFilter);
  const isPooled = accountNo === undefined && accounts.length > 1;
  const isFiltered = kindFilter !== 'all' || (accountNo !== undefined && accounts.length > 1);

  const sections = useMemo(
    () =>
      groups(resource.data ?? [], ({ date }) => getMonth(date)).map(([month, items]) => ({
        title: formatDate(month, 'month'),
        items,
      })),
    [resource.data, formatDate],
  );

  function clearFilters() {
    setRequestedAccountNo(undefined);
    setKindFilter('all');
  }

  return (
    <SectionListScreen
      title={t('transactions.title')}
      actions={<AmountVisibilityButton />}
      headerContent={
        <AccountSelector accounts={accounts} accountNo={accountNo} onChange={setRequestedAccountNo} />
      }
      resource={resource}
      listHeader={<KindFilter value={kindFilter} onChange={setKindFilter} />}
      sections={sections}
      listProps={{ ref: listRef }}
      renderItem={(transaction) => (
        <TransactionRow
          transaction={transaction}
          account={isPooled && findAccount(accounts, transaction.accountNo)}
          funds={funds}
        />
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

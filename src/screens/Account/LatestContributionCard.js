import { useNavigation } from '@react-navigation/native';

import { listLatestContributions } from './accountView';
import { Card, DividedList, ListRow } from '../../components';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { useLocale } from '../../hooks/useLocale';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';
import { findAccount } from '../../utils/accounts';

function ContributionRow({ contribution: { amount, date, contributionPeriod }, account, onPress }) {
  const { t, formatDate } = useLocale();
  const { formatAmount } = useMemberAmounts();
  const { getAccountName } = useAccountLabels();
  const detailLines = [
    t('account.contribution.amountOnDate', { amount: formatAmount(amount), date: formatDate(date) }),
    contributionPeriod &&
      t('transactions.payrollMonth', { month: formatDate(contributionPeriod, 'shortMonth') }),
    account.employerName ?? getAccountName(account),
  ];
  return (
    <ListRow
      icon="check-circle-outline"
      tone="success"
      title={t('account.contribution.latest')}
      subtitle={detailLines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}

export function LatestContributionCard({ view }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const contributions = listLatestContributions(view);
  const openTransactions = () =>
    navigation.navigate('Transactions', view.account && { accountNo: view.account.accountNo });
  return (
    <Card isList>
      <DividedList>
        {contributions.map((contribution) => (
          <ContributionRow
            key={contribution.accountNo}
            contribution={contribution}
            account={findAccount(view.accounts, contribution.accountNo)}
            onPress={openTransactions}
          />
        ))}
        {contributions.length === 0 && (
          <ListRow
            icon="history"
            title={t('transactions.title')}
            subtitle={t('account.contribution.none')}
            onPress={openTransactions}
          />
        )}
      </DividedList>
    </Card>
  );
}

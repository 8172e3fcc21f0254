import { useNavigation } from '@react-navigation/native';

import { Card, ListRow } from '../../components';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { useLocale } from '../../hooks/useLocale';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';

export function LatestContributionCard({ view: { account, accounts, latestContribution } }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const { formatAmount } = useMemberAmounts();
  const { getAccountName } = useAccountLabels();

  function describeContribution({ accountNo, amount, date, contributionPeriod }) {
    const payingAccount = accounts.find((candidate) => candidate.accountNo === accountNo);
    return [
      t('account.contribution.amountOnDate', { amount: formatAmount(amount), date: formatDate(date) }),
      contributionPeriod &&
        t('transactions.payrollMonth', { month: formatDate(contributionPeriod, 'shortMonth') }),
      payingAccount.employerName ?? getAccountName(payingAccount),
    ]
      .filter(Boolean)
      .join('\n');
  }

  const rowProps = latestContribution
    ? {
        icon: 'check-circle-outline',
        tone: 'success',
        title: t('account.contribution.latest'),
        subtitle: describeContribution(latestContribution),
      }
    : { icon: 'history', title: t('transactions.title'), subtitle: t('account.contribution.none') };
  return (
    <Card isList>
      <ListRow
        {...rowProps}
        onPress={() => navigation.navigate('Transactions', account && { accountNo: account.accountNo })}
      />
    </Card>
  );
}

import { useRecyclingState } from '@shopify/flash-list';
import { View } from 'react-native';

import { TransactionParts } from './TransactionParts';
import { AppText } from '../../components';
import { RecordRow } from '../../components/RecordRow/RecordRow';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { useLocale } from '../../hooks/useLocale';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';
import { joinCaption } from '../../utils/fundLabels';
import { applyKindSign } from '../../utils/transactions';

/** `account` is given where the list mixes several accounts. */
export function TransactionRow({ transaction, account, funds }) {
  const { t, formatDate } = useLocale();
  const { formatAmount } = useMemberAmounts();
  const { getAccountName } = useAccountLabels();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [transaction.id]);
  const { date, kind, contributionPeriod, amount } = transaction;
  const detailLines = [
    joinCaption([
      formatDate(date, 'dayMonth'),
      contributionPeriod &&
        t('transactions.payrollMonth', { month: formatDate(contributionPeriod, 'shortMonth') }),
    ]),
    account && joinCaption([getAccountName(account), account.accountNo]),
  ];

  return (
    <View>
      <RecordRow
        title={t(`transactions.kinds.${kind}`)}
        trailing={
          <AppText variant="strong">{formatAmount(applyKindSign(kind, amount), { isSigned: true })}</AppText>
        }
        detailLines={detailLines}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <TransactionParts transaction={transaction} funds={funds} />}
    </View>
  );
}

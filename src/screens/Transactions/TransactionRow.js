import { useRecyclingState } from '@shopify/flash-list';
import { View } from 'react-native';

import { styles } from './styles';
import { TransactionParts } from './TransactionParts';
import { AppText, Icon, Row, Touchable } from '../../components';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { useLocale } from '../../hooks/useLocale';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';
import { findAccount } from '../../utils/accounts';
import { joinCaption } from '../../utils/fundLabels';
import { applyKindSign } from '../../utils/transactions';

export function TransactionRow({ transaction, accounts, funds }) {
  const { t, formatDate } = useLocale();
  const { formatAmount } = useMemberAmounts();
  const { getShortAccountName } = useAccountLabels();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [transaction.id]);
  const { accountNo, date, kind, contributionPeriod, amount } = transaction;
  const account = accounts.length > 1 && findAccount(accounts, accountNo);
  const detailLines = [
    joinCaption([
      formatDate(date, 'dayMonth'),
      contributionPeriod &&
        t('transactions.payrollMonth', { month: formatDate(contributionPeriod, 'shortMonth') }),
    ]),
    account && t('transactions.accountName', { name: getShortAccountName(account, accounts) }),
  ];

  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.row}>
        <View style={styles.fill}>
          <Row>
            <AppText variant="label">{t(`transactions.kinds.${kind}`)}</AppText>
            <AppText variant="strong">
              {formatAmount(applyKindSign(kind, amount), { isSigned: true })}
            </AppText>
          </Row>
          <AppText variant="caption" color="secondary">
            {detailLines.filter(Boolean).join('\n')}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Touchable>
      {isExpanded && <TransactionParts transaction={transaction} funds={funds} />}
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, Badge, Card, DividedList, Icon, Row, Touchable } from '../../components';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';

function AccountRow({ account, schemeName, onPress }) {
  const { t } = useTranslation();
  const { formatAmount } = useMemberAmounts();
  const { formatPriceDates, getAccountName } = useAccountLabels();
  const detailLines = [
    schemeName,
    account.employerName,
    account.holdings.length > 0 && t('account.pricesAsAt', { date: formatPriceDates(account.holdings) }),
  ];
  return (
    <Touchable onPress={onPress} style={styles.accountRow}>
      <Row>
        <AppText variant="label">{getAccountName(account)}</AppText>
        <AppText variant="strong">{formatAmount(account.balance)}</AppText>
      </Row>
      <View style={styles.inline}>
        <AppText variant="caption" color="secondary" style={styles.fill}>
          {detailLines.filter(Boolean).join('\n')}
        </AppText>
        <Icon name="chevron-right" color="secondary" />
      </View>
      {account.status !== 'active' && (
        <Badge tone="neutral" label={t(`account.statuses.${account.status}`)} />
      )}
    </Touchable>
  );
}

export function AccountListCard({ accounts, funds, onSelect }) {
  const { t } = useTranslation();
  return (
    <Card title={t('account.yourAccounts')} isList>
      <DividedList>
        {accounts.map((account) => (
          <AccountRow
            key={account.accountNo}
            account={account}
            schemeName={funds.getSchemeName(account.schemeId)}
            onPress={() => onSelect(account.accountNo)}
          />
        ))}
      </DividedList>
    </Card>
  );
}

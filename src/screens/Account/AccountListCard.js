import { useTranslation } from 'react-i18next';

import { AppText, Badge, Card, DividedList } from '../../components';
import { RecordRow } from '../../components/RecordRow/RecordRow';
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
    <RecordRow
      title={getAccountName(account)}
      trailing={<AppText variant="strong">{formatAmount(account.balance)}</AppText>}
      detailLines={detailLines}
      onPress={onPress}
    >
      {account.status !== 'active' && (
        <Badge tone="neutral" label={t(`account.statuses.${account.status}`)} />
      )}
    </RecordRow>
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

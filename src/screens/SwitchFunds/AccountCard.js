import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, ChipGroup, Row } from '../../components';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';

/** Describes the selected `account`, with a choice where the member has several `accounts`. */
export function AccountCard({ accounts, account, funds, onChange }) {
  const { t } = useTranslation();
  const { getAccountName, getShortAccountName } = useAccountLabels();
  const { formatAmount } = useMemberAmounts();
  const hasChoice = accounts.length > 1;
  const question = t('switches.type.accountQuestion');
  const options = accounts.map((option) => ({
    value: option.accountNo,
    label: getShortAccountName(option, accounts),
  }));
  const detailLines = [
    `${funds.getSchemeName(account.schemeId)} · ${account.accountNo}`,
    account.employerName,
  ];

  return (
    <Card title={hasChoice && question}>
      {hasChoice && (
        <ChipGroup label={question} options={options} value={account.accountNo} onChange={onChange} />
      )}
      <View accessible role="group">
        <Row>
          <AppText variant="label">{getAccountName(account)}</AppText>
          <AppText variant="strong">{formatAmount(account.balance)}</AppText>
        </Row>
        <AppText variant="caption" color="secondary">
          {detailLines.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </Card>
  );
}

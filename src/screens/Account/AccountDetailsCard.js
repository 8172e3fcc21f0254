import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { Card, FigureRow } from '../../components';
import { useAccountLabels } from '../../hooks/useAccountLabels';

export function AccountDetailsCard({ account, funds }) {
  const { t } = useTranslation();
  const { getAccountName } = useAccountLabels();
  return (
    <Card title={t('account.details.title')}>
      <View style={styles.figureRows}>
        <FigureRow label={t('account.details.accountNo')} value={account.accountNo} />
        <FigureRow label={t('account.details.type')} value={getAccountName(account)} />
        <FigureRow label={t('account.details.scheme')} value={funds.getSchemeName(account.schemeId)} />
        {account.employerName && (
          <FigureRow label={t('account.details.employer')} value={account.employerName} />
        )}
        <FigureRow label={t('account.details.status')} value={t(`account.statuses.${account.status}`)} />
      </View>
    </Card>
  );
}

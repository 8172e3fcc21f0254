import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, DisplayFigure } from '../../components';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';

export function BalanceSummary({ view: { balance, holdings }, isTotal }) {
  const { t } = useTranslation();
  const { formatAmount } = useMemberAmounts();
  const { formatPriceDates } = useAccountLabels();
  return (
    <View accessible role="group">
      <AppText color="onNavySecondary">
        {t(isTotal ? 'account.totalBalance' : 'account.accountBalance')}
      </AppText>
      <DisplayFigure color="gold">{formatAmount(balance)}</DisplayFigure>
      <AppText variant="caption" color="onNavySecondary">
        {holdings.length > 0
          ? t('account.pricesAsAt', { date: formatPriceDates(holdings) })
          : t('account.noHoldings')}
      </AppText>
    </View>
  );
}

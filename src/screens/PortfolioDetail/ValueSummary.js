import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, DisplayFigure, SkeletonLines } from '../../components';
import { useAccountLabels } from '../../hooks/useAccountLabels';
import { formatAmount } from '../../utils/formatNumbers';

export function ValueSummary({ value, holdings, funds }) {
  const { t } = useTranslation();
  const { formatPriceDates } = useAccountLabels();
  if (funds.isLoading) return <SkeletonLines isOnNavy />;
  if (value === null)
    return (
      <AppText variant="title" color="onNavy">
        {t('portfolios.valueUnavailable')}
      </AppText>
    );

  const heldFunds = holdings.map(({ fundId }) => funds.findFund(fundId));
  return (
    <View accessible role="group" testID="portfolioValue">
      <AppText color="onNavySecondary">{t('portfolios.value')}</AppText>
      <DisplayFigure color="gold">{formatAmount(value)}</DisplayFigure>
      <AppText variant="caption" color="onNavySecondary">
        {t('account.pricesAsAt', { date: formatPriceDates(heldFunds) })}
      </AppText>
    </View>
  );
}

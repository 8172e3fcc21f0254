import { View } from 'react-native';

import { styles } from './styles';
import { Banner, ChartReadout, DateChart, SkeletonLines } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';
import { useResource } from '../../hooks/useResource';
import { getAccountHistory } from '../../services/accountService';
import { COLORS } from '../../theme';
import { formatCompactNumber } from '../../utils/formatNumbers';

const SERIES = [
  { key: 'balance', color: COLORS.navy },
  { key: 'netContributions', color: COLORS.goldLine, isDashed: true },
];

function Readout({ item, hasOpeningValue }) {
  const { t, formatDate } = useLocale();
  const { formatAmount } = useMemberAmounts();
  const labels = {
    balance: t('account.chart.balance'),
    netContributions: t(
      hasOpeningValue ? 'account.chart.openingAndNetContributions' : 'account.chart.netContributions',
    ),
  };
  return (
    <ChartReadout
      title={formatDate(item.date)}
      series={SERIES}
      getLabel={(key) => labels[key]}
      formatValue={(key) => formatAmount(item[key])}
    />
  );
}

export function BalanceChart({ accountNo, period }) {
  const { t, language, formatDate } = useLocale();
  const { areAmountsHidden, formatAmount } = useMemberAmounts();
  const { data, error, isLoading, refetch } = useResource(getAccountHistory, { accountNo, period });

  if (!data && error && !isLoading) {
    return (
      <Banner
        tone="warning"
        icon="chart-line"
        message={t('account.chart.unavailable')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!data) {
    return (
      <View style={styles.chartSkeleton}>
        <SkeletonLines />
      </View>
    );
  }
  if (data.items.length < 2) return null;

  const [firstItem, lastItem] = [data.items[0], data.items.at(-1)];
  return (
    <DateChart
      items={data.items}
      series={SERIES}
      formatYTick={(value) => (areAmountsHidden ? null : formatCompactNumber(value, language))}
      summary={t('account.chart.summary', {
        startDate: formatDate(firstItem.date),
        startBalance: formatAmount(firstItem.balance),
        endDate: formatDate(lastItem.date),
        endBalance: formatAmount(lastItem.balance),
      })}
      renderReadout={(item) => <Readout item={item} hasOpeningValue={period !== 'Max'} />}
    />
  );
}

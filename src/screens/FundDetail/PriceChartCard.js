import { extent } from 'd3-array';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, Banner, Card, DateChart, Row, SegmentedControl, SkeletonLines } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { COLORS } from '../../theme';
import { formatPrice } from '../../utils/formatNumbers';

const RANGES = ['1M', '6M', '1Y', '5Y', 'Max'];
const SERIES = [{ key: 'nav', color: COLORS.navy }];
// Below this price span, as in a month of a conservative fund, grid lines are less than a cent apart.
const NARROW_PRICE_SPAN = 0.03;

function PriceChart({ items }) {
  const { t, formatDate } = useLocale();
  const [firstItem, lastItem] = [items[0], items.at(-1)];
  const [lowPrice, highPrice] = extent(items, ({ nav }) => Number(nav));
  return (
    <DateChart
      items={items}
      series={SERIES}
      formatYTick={(value) => value.toFixed(highPrice - lowPrice < NARROW_PRICE_SPAN ? 4 : 2)}
      summary={t('funds.chart.summary', {
        startDate: formatDate(firstItem.date),
        startPrice: formatPrice(firstItem.nav),
        endDate: formatDate(lastItem.date),
        endPrice: formatPrice(lastItem.nav),
        lowPrice: formatPrice(lowPrice),
        highPrice: formatPrice(highPrice),
      })}
      renderReadout={({ date, nav }) => (
        <Row>
          <AppText color="secondary">{formatDate(date)}</AppText>
          <AppText variant="strong">{formatPrice(nav)}</AppText>
        </Row>
      )}
    />
  );
}

function ChartPlaceholder({ prices: { data, error, isLoading, refetch } }) {
  const { t } = useLocale();
  if (data) return <Banner icon="chart-line" message={t('funds.chart.tooFewPrices')} />;
  if (isLoading || !error) return <SkeletonLines />;
  return (
    <Banner
      tone="warning"
      icon="chart-line"
      message={t('funds.chart.unavailable')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

/** `prices` is the resource of the selected `range`. */
export function PriceChartCard({ prices, range, onRangeChange }) {
  const { t } = useLocale();
  return (
    <Card>
      <View style={styles.chart}>
        {prices.data?.items.length > 1 ? (
          <PriceChart items={prices.data.items} />
        ) : (
          <ChartPlaceholder prices={prices} />
        )}
      </View>
      <SegmentedControl
        label={t('funds.chart.range')}
        options={RANGES.map((value) => ({ value, label: t(`funds.chart.ranges.${value}`) }))}
        value={range}
        onChange={onRangeChange}
      />
    </Card>
  );
}

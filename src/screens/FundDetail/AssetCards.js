import { View } from 'react-native';

import { styles } from './styles';
import { AppText, Card, DonutChart, LegendLabel } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { getSeriesColor } from '../../theme';
import { formatPercent } from '../../utils/formatNumbers';

function AssetRow({ percent, children }) {
  return (
    <View accessible role="group" style={styles.assetRow}>
      {children}
      <AppText variant="strong">{formatPercent(percent)}</AppText>
    </View>
  );
}

function EditionCard({ section, date, children }) {
  const { t, formatDate } = useLocale();
  return (
    <Card
      title={t(`funds.facts.${section}`)}
      subtitle={t('common.asAt', { date: formatDate(date) })}
      testID={`${section}Card`}
    >
      {children}
    </Card>
  );
}

export function AllocationCard({ keyFacts }) {
  const { t, localiseField } = useLocale();
  if (!keyFacts?.assetAllocation.length) return null;
  const segments = keyFacts.assetAllocation.map((asset, index) => ({
    label: localiseField(asset, 'name'),
    value: Number(asset.percent),
    color: getSeriesColor(index),
  }));
  const shares = segments.map(({ label, value }) => `${label} ${formatPercent(value)}`).join(', ');
  return (
    <EditionCard section="assetAllocation" date={keyFacts.date}>
      <View style={styles.allocation}>
        <DonutChart
          segments={segments.filter(({ value }) => value > 0)}
          summary={t('funds.facts.allocationSummary', { shares })}
        />
        <View style={[styles.rows, styles.legend]}>
          {segments.map(({ label, value, color }, index) => (
            <AssetRow key={index} percent={value}>
              <LegendLabel label={label} color={color} style={styles.fill} />
            </AssetRow>
          ))}
        </View>
      </View>
    </EditionCard>
  );
}

export function TopHoldingsCard({ keyFacts }) {
  const { localiseField } = useLocale();
  if (!keyFacts?.topHoldings.length) return null;
  return (
    <EditionCard section="topHoldings" date={keyFacts.date}>
      <View style={styles.rows}>
        {keyFacts.topHoldings.map((holding, index) => (
          <AssetRow key={holding.name_en} percent={holding.percent}>
            <AppText color="secondary" style={styles.rank}>
              {index + 1}
            </AppText>
            <AppText style={styles.fill}>{localiseField(holding, 'name')}</AppText>
          </AssetRow>
        ))}
      </View>
    </EditionCard>
  );
}

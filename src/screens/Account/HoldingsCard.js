import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HoldingRow } from './HoldingRow';
import { SourceBalancesSheet } from './SourceBalancesSheet';
import { styles } from './styles';
import { AppText, Card, DividedList, DonutChart, FigureTile, TextButton } from '../../components';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';
import { buildSegments } from '../../utils/allocations';
import { formatPercent } from '../../utils/formatNumbers';

export function HoldingsCard({ view, funds }) {
  const { t } = useTranslation();
  const { formatAmount } = useMemberAmounts();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const segments = buildSegments(view.holdings, funds);
  const shares = segments.map(({ label, value }) => `${label} ${formatPercent(value)}`).join(', ');

  return (
    <Card title={t('account.holdings.title')} isList>
      <DividedList>
        <View style={styles.holdingsSummary}>
          <DonutChart segments={segments} summary={t('account.holdings.chartSummary', { shares })} />
          <View style={styles.vestedBalance}>
            <FigureTile label={t('account.vested.title')} value={formatAmount(view.vestedBalance)} />
            <TextButton label={t('account.sources.title')} onPress={() => setIsSourceSheetOpen(true)} />
          </View>
        </View>
        {view.holdings.map((holding) => (
          <HoldingRow key={holding.fundId} holding={holding} funds={funds} />
        ))}
        <AppText variant="caption" color="secondary" style={styles.footnote}>
          {t('account.holdings.gainNote')}
        </AppText>
      </DividedList>
      {isSourceSheetOpen && <SourceBalancesSheet view={view} onClose={() => setIsSourceSheetOpen(false)} />}
    </Card>
  );
}

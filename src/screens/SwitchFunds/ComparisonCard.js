import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { findPercent } from './switchForm';
import { AllocationBar, AppText, Card, Columns, DividedList, Icon, LegendLabel } from '../../components';
import { FactsheetButton } from '../../components/FactsheetButton/FactsheetButton';
import { listFundIds } from '../Account/accountView';

function ComparisonRow({ fundId, beforePercent = 0, afterPercent = 0, funds }) {
  const { t } = useTranslation();
  const fund = funds.findFund(fundId);
  const fundName = funds.getFundName(fundId);
  return (
    <View style={styles.comparisonRow}>
      <View
        accessible
        role="group"
        aria-label={t('switches.review.change', { fundName, beforePercent, afterPercent })}
        style={styles.fill}
      >
        <LegendLabel color={funds.getFundColor(fundId)} label={fundName} />
        <View style={styles.change}>
          <AppText color="secondary">{`${beforePercent}%`}</AppText>
          <Icon name="arrow-right" color="secondary" size={16} />
          <AppText variant="strong">{`${afterPercent}%`}</AppText>
        </View>
      </View>
      {fund && <FactsheetButton fund={fund} isIconOnly />}
    </View>
  );
}

/** Compares the allocations `before` and `after`, each `[{ fundId, percent }]`. */
export function ComparisonCard({ title, before, after, funds }) {
  const { t } = useTranslation();
  const buildSegment = ({ fundId, percent }) => ({
    value: Number(percent),
    color: funds.getFundColor(fundId),
  });
  return (
    <Card title={title} style={styles.comparisonCard}>
      <Columns minColumnWidth={100}>
        {Object.entries({ before, after }).map(
          ([side, allocation]) =>
            allocation.length > 0 && (
              <View key={side} style={styles.paragraph}>
                <AppText variant="caption" color="secondary">
                  {t(`switches.review.${side}`)}
                </AppText>
                <AllocationBar segments={allocation.map(buildSegment)} />
              </View>
            ),
        )}
      </Columns>
      <DividedList>
        {listFundIds([...after, ...before]).map((fundId) => (
          <ComparisonRow
            key={fundId}
            fundId={fundId}
            beforePercent={findPercent(before, fundId)}
            afterPercent={findPercent(after, fundId)}
            funds={funds}
          />
        ))}
      </DividedList>
    </Card>
  );
}

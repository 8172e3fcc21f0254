import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { AllocationBar, AppText, Card, Columns, Icon } from '../../components';
import { AllocationRow } from '../../components/AllocationRow/AllocationRow';
import { buildSegments, findPercent, listFundIds } from '../../utils/allocations';

function ComparisonRow({ fundId, beforePercent = 0, afterPercent = 0, funds }) {
  const { t } = useTranslation();
  const fundName = funds.getFundName(fundId);
  return (
    <AllocationRow
      fundId={fundId}
      funds={funds}
      label={t('switches.review.change', { fundName, beforePercent, afterPercent })}
    >
      <View style={styles.change}>
        <AppText color="secondary">{`${beforePercent}%`}</AppText>
        <Icon name="arrow-right" color="secondary" size={16} />
        <AppText variant="strong">{`${afterPercent}%`}</AppText>
      </View>
    </AllocationRow>
  );
}

/** Compares the allocations `before` and `after`, each `[{ fundId, percent }]`. */
export function ComparisonCard({ title, before, after, funds }) {
  const { t } = useTranslation();
  return (
    <Card title={title}>
      <Columns minColumnWidth={100}>
        {Object.entries({ before, after }).map(
          ([side, allocation]) =>
            allocation.length > 0 && (
              <View key={side} style={styles.paragraph}>
                <AppText variant="caption" color="secondary">
                  {t(`switches.review.${side}`)}
                </AppText>
                <AllocationBar segments={buildSegments(allocation, funds)} />
              </View>
            ),
        )}
      </Columns>
      <View>
        {listFundIds(after, before).map((fundId) => (
          <ComparisonRow
            key={fundId}
            fundId={fundId}
            beforePercent={findPercent(before, fundId)}
            afterPercent={findPercent(after, fundId)}
            funds={funds}
          />
        ))}
      </View>
    </Card>
  );
}

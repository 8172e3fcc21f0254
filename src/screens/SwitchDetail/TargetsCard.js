import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AllocationBar, Card } from '../../components';
import { AllocationRow } from '../../components/AllocationRow/AllocationRow';
import { addFundColors, buildSegments } from '../../utils/allocations';

export function TargetsCard({ targets, funds }) {
  const { t } = useTranslation();
  const coloredFunds = addFundColors(funds, [targets]);
  return (
    <Card title={t('switches.detail.targets')} testID="switchTargets">
      <AllocationBar segments={buildSegments(targets, coloredFunds)} />
      <View>
        {targets.map(({ fundId, percent }) => (
          <AllocationRow key={fundId} fundId={fundId} percent={percent} funds={coloredFunds} />
        ))}
      </View>
    </Card>
  );
}

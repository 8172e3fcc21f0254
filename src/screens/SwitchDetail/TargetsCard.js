import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { AllocationBar, AppText, Card, LegendLabel } from '../../components';
import { getSeriesColor } from '../../theme';

export function TargetsCard({ targets, funds }) {
  const { t } = useTranslation();
  const segments = targets.map(({ fundId, percent }, index) => ({
    fundId,
    value: percent,
    color: getSeriesColor(index),
  }));
  return (
    <Card title={t('switches.detail.targets')} testID="switchTargets">
      <AllocationBar segments={segments} />
      {segments.map(({ fundId, value, color }) => (
        <View key={fundId} accessible role="group" style={styles.target}>
          <LegendLabel color={color} label={funds.getFundName(fundId)} style={styles.fundName} />
          <AppText variant="strong">{`${value}%`}</AppText>
        </View>
      ))}
    </Card>
  );
}

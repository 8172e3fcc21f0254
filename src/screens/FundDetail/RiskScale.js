import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, FigureTile, Row } from '../../components';
import { describeRiskClass } from '../../utils/fundLabels';
import { RISK_CLASSES } from '../../utils/fundSearch';

export function RiskScale({ fund }) {
  const { t } = useTranslation();
  const description = describeRiskClass(fund, t);
  if (!fund.riskClass) return <FigureTile label={t('funds.facts.riskClass')} value={description} />;
  return (
    <View
      accessible
      role="img"
      aria-label={`${description}. ${t('funds.filter.riskHint')}`}
      style={styles.riskScale}
    >
      <AppText variant="caption" color="secondary">
        {t('funds.facts.riskClass')}
      </AppText>
      <View style={styles.riskSteps}>
        {RISK_CLASSES.map((riskClass) => {
          const isSelected = riskClass === fund.riskClass;
          return (
            <View key={riskClass} style={[styles.riskStep, isSelected && styles.selectedRiskStep]}>
              <AppText
                variant={isSelected ? 'strong' : 'body'}
                color={isSelected ? 'navyDark' : 'secondary'}
                align="center"
              >
                {riskClass}
              </AppText>
            </View>
          );
        })}
      </View>
      <Row>
        <AppText variant="caption" color="secondary">
          {t('funds.facts.lowerRisk')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('funds.facts.higherRisk')}
        </AppText>
      </Row>
    </View>
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProjectionChart } from './ProjectionChart';
import { AppText, Card, Columns, DisplayFigure, FigureTile } from '../../components';
import { formatAmount, formatPercent } from '../../utils/formatNumbers';
import { projectRetirement } from '../../utils/retirementProjection';

export function ResultCards({ inputs }) {
  const { t } = useTranslation();
  const projection = useMemo(() => projectRetirement(inputs), [inputs]);
  const { needed, projected, surplus, realReturnPercent } = projection;
  const isShortfall = Number(surplus) < 0;
  return (
    <>
      <Card testID="calculatorResult">
        <View accessible role="status">
          <AppText variant="heading">
            {t(isShortfall ? 'calculator.shortfall' : 'calculator.surplus', { age: inputs.retirementAge })}
          </AppText>
          <DisplayFigure color={isShortfall ? 'loss' : 'gain'}>
            {formatAmount(surplus.replace('-', ''))}
          </DisplayFigure>
        </View>
        <Columns minColumnWidth={150}>
          <FigureTile label={t('calculator.needed')} value={formatAmount(needed)} />
          <FigureTile label={t('calculator.projected')} value={formatAmount(projected)} />
        </Columns>
        <AppText variant="caption" color="secondary">
          {t('calculator.basis', {
            spending: formatAmount(inputs.monthlySpending),
            lifeExpectancy: inputs.lifeExpectancy,
            realReturn: formatPercent(realReturnPercent),
          })}
        </AppText>
      </Card>
      <Card title={t('calculator.chart.title')}>
        <ProjectionChart projection={projection} />
      </Card>
    </>
  );
}

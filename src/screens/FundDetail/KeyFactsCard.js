import { View } from 'react-native';

import { RiskScale } from './RiskScale';
import { AppText, Card, Columns, FigureTile } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { formatExpenseRatio, formatFundSize, formatYearlyCost } from '../../utils/fundFacts';

export function KeyFactsCard({ fund }) {
  const { t, language, formatDate, localiseField } = useLocale();
  const { fundType } = fund;
  const { date, expenseRatio, fundSize } = fund.keyFacts ?? {};
  const objective = localiseField(fund, 'objective');
  return (
    <Card
      title={t('funds.facts.title')}
      subtitle={date && t('funds.facts.source', { date: formatDate(date) })}
      testID="keyFactsCard"
    >
      {objective && (
        <View accessible role="group">
          <AppText variant="caption" color="secondary">
            {t('funds.facts.objective')}
          </AppText>
          <AppText>{objective}</AppText>
        </View>
      )}
      <RiskScale fund={fund} />
      {expenseRatio && (
        <FigureTile
          label={t('funds.facts.expenseRatio')}
          value={formatExpenseRatio(expenseRatio)}
          note={t('funds.facts.yearlyCost', { cost: formatYearlyCost(expenseRatio) })}
        />
      )}
      {(fundType || fundSize) && (
        <Columns minColumnWidth={150}>
          {fundType && <FigureTile label={t('funds.facts.fundType')} value={t(`funds.types.${fundType}`)} />}
          {fundSize && (
            <FigureTile label={t('funds.facts.fundSize')} value={formatFundSize(fundSize, language)} />
          )}
        </Columns>
      )}
    </Card>
  );
}

import { View } from 'react-native';

import { CalendarYearReturns } from './CalendarYearReturns';
import { styles } from './styles';
import { AppText, Card, ChangeText, FigureRow } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { joinCaption } from '../../utils/fundLabels';

export function PerformanceCard({ fund: { navDate, launchDate, trailingReturns, calendarYearReturns } }) {
  const { t, formatDate } = useLocale();
  if (trailingReturns.length === 0) return null;

  function getPeriodLabel({ period, annualised }) {
    const periodName = t(`funds.returns.periods.${period}`);
    return annualised && period !== '1Y' ? t('funds.returns.annualised', { period: periodName }) : periodName;
  }

  return (
    <Card
      title={t('funds.returns.title')}
      subtitle={joinCaption([
        t('common.asAt', { date: formatDate(navDate) }),
        t('funds.returns.launched', { date: formatDate(launchDate) }),
      ])}
      testID="performanceCard"
    >
      <View style={styles.rows}>
        {trailingReturns.map((periodReturn) => (
          <FigureRow
            key={periodReturn.period}
            label={getPeriodLabel(periodReturn)}
            value={<ChangeText variant="strong" value={periodReturn.rateOfReturn} />}
          />
        ))}
      </View>
      {calendarYearReturns.length > 0 && <CalendarYearReturns yearReturns={calendarYearReturns} />}
      <AppText variant="caption" color="secondary">
        {t('funds.returns.disclaimer')}
      </AppText>
    </Card>
  );
}

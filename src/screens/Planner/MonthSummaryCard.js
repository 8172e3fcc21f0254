import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { styles } from './styles';
import { AppText, Card, ChangeText, FigureRow, IconButton } from '../../components';
import { useLocale } from '../../hooks/useLocale';
import { formatAmount } from '../../utils/formatNumbers';
import { calculateNetIncome } from '../../utils/goalProgress';
import { addMonths } from '../../utils/ledgerMonths';

const UNKNOWN_FIGURE = '—';

/** `totals` is undefined until it has been read. */
export function MonthSummaryCard({ month, totals, onMonthChange }) {
  const { t, formatDate } = useLocale();
  const figures = totals && {
    income: formatAmount(totals.income),
    expense: formatAmount(totals.expense),
    netIncome: <ChangeText variant="strong" value={calculateNetIncome(totals)} formatValue={formatAmount} />,
  };
  const renderFigure = (name) => (
    <FigureRow label={t(`planner.summary.${name}`)} value={figures?.[name] ?? UNKNOWN_FIGURE} />
  );

  return (
    <Card testID="monthSummary" style={styles.summaryCard}>
      <View style={styles.monthSelector}>
        <IconButton
          icon="chevron-left"
          color="navy"
          label={t('planner.summary.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <View aria-live="polite" collapsable={false} style={styles.fill}>
          <AppText variant="heading" role="heading" aria-level={2} align="center">
            {formatDate(month, 'month')}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          color="navy"
          label={t('planner.summary.nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
      {renderFigure('income')}
      {renderFigure('expense')}
      <Divider />
      {renderFigure('netIncome')}
    </Card>
  );
}

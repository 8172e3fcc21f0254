import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, ChangeText, TextButton } from '../../components';
import { useFontScale } from '../../hooks/useFontScale';
import { COLORS } from '../../theme';

const COLLAPSED_YEAR_COUNT = 5;
// Fixed widths give every bar the same zero position.
const YEAR_WIDTH = 38;
const RATE_WIDTH = 72;

function YearRow({ yearReturn: { year, rateOfReturn }, scale }) {
  const fontScale = useFontScale();
  const [start, end] = extent([scale(0), scale(Number(rateOfReturn))]);
  const backgroundColor = Number(rateOfReturn) < 0 ? COLORS.loss : COLORS.gain;
  return (
    <View accessible role="group" style={styles.yearRow}>
      <AppText color="secondary" style={{ minWidth: YEAR_WIDTH * fontScale }}>
        {year}
      </AppText>
      <View style={styles.fill}>
        <View style={[styles.yearBar, { left: `${start}%`, width: `${end - start}%`, backgroundColor }]} />
        <View style={[styles.zeroLine, { left: `${scale(0)}%` }]} />
      </View>
      <ChangeText
        variant="strong"
        align="right"
        value={rateOfReturn}
        style={{ minWidth: RATE_WIDTH * fontScale }}
      />
    </View>
  );
}

/** Lists `yearReturns`, which are ascending, from the latest year back. */
export function CalendarYearReturns({ yearReturns }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReturns = yearReturns.slice(isExpanded ? 0 : -COLLAPSED_YEAR_COUNT).reverse();
  const rates = visibleReturns.map(({ rateOfReturn }) => Number(rateOfReturn));
  const scale = scaleLinear(extent([0, ...rates]), [0, 100]);
  return (
    <View style={styles.years}>
      <AppText variant="strong" role="heading" aria-level={3}>
        {t('funds.returns.calendarYears')}
      </AppText>
      {visibleReturns.map((yearReturn) => (
        <YearRow key={yearReturn.year} yearReturn={yearReturn} scale={scale} />
      ))}
      {yearReturns.length > COLLAPSED_YEAR_COUNT && (
        <TextButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(`funds.returns.${isExpanded ? 'showFewerYears' : 'showAllYears'}`, {
            yearCount: yearReturns.length,
          })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

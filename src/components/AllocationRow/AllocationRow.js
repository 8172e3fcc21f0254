import { View } from 'react-native';

import { styles } from './styles';
import { AppText } from '../AppText/AppText';
import { FactsheetButton } from '../FactsheetButton/FactsheetButton';
import { LegendLabel } from '../LegendLabel/LegendLabel';

/**
 * A fund of an allocation, with an optional `percent`, `children` below its name, and its factsheet.
 * `label` replaces the text for screen readers.
 */
export function AllocationRow({ fundId, percent, funds, label, children }) {
  const fund = funds.findFund(fundId);
  return (
    <View style={styles.row}>
      <View accessible role="group" aria-label={label} style={styles.summary}>
        <View style={styles.text}>
          <LegendLabel color={funds.getFundColor(fundId)} label={funds.getFundName(fundId)} />
          <View style={styles.details}>{children}</View>
        </View>
        {percent !== undefined && <AppText variant="strong">{`${percent}%`}</AppText>}
      </View>
      {fund && <FactsheetButton fund={fund} isIconOnly />}
    </View>
  );
}

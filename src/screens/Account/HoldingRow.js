import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, ChangeText, LegendLabel, Row, Touchable } from '../../components';
import { FactsheetButton } from '../../components/FactsheetButton/FactsheetButton';
import { useLocale } from '../../hooks/useLocale';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';
import { formatPercent, formatPrice } from '../../utils/formatNumbers';
import { describeRiskClass, joinCaption } from '../../utils/fundLabels';

function Caption(props) {
  return <AppText variant="caption" color="secondary" {...props} />;
}

export function HoldingRow({ holding: { fundId, units, nav, navDate, value, percent, gain }, funds }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const { formatAmount, formatUnits } = useMemberAmounts();
  const fund = funds.findFund(fundId);
  return (
    <View>
      <Touchable onPress={() => navigation.navigate('FundDetail', { fundId })} style={styles.holding}>
        <View style={styles.splitRow}>
          <LegendLabel
            variant="label"
            color={funds.getFundColor(fundId)}
            label={funds.getFundName(fundId)}
            style={styles.fill}
          />
          <AppText variant="label">{formatPercent(percent)}</AppText>
        </View>
        <Row>
          <AppText variant="heading">{formatAmount(value)}</AppText>
          <Caption>
            {t(Number(gain) < 0 ? 'account.holdings.loss' : 'account.holdings.gain')}{' '}
            <ChangeText variant="caption" weight="medium" value={gain} formatValue={formatAmount} />
          </Caption>
        </Row>
        <Caption>
          {t('account.holdings.unitsAtPrice', { units: formatUnits(units), price: formatPrice(nav) })}
        </Caption>
        <Caption>
          {joinCaption([t('common.asAt', { date: formatDate(navDate) }), fund && describeRiskClass(fund, t)])}
        </Caption>
      </Touchable>
      {fund && <FactsheetButton fund={fund} />}
    </View>
  );
}

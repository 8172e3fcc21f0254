import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, ChangeText, LegendLabel, Row, Touchable } from '../../components';
import { FactsheetButton } from '../../components/FactsheetButton/FactsheetButton';
import { useLocale } from '../../hooks/useLocale';
import { useMemberAmounts } from '../../hooks/useMemberAmounts';
import { formatPercent, formatPrice } from '../../utils/formatNumbers';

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
          <AppText variant="strong">{formatAmount(value)}</AppText>
        </View>
        <View style={styles.splitRow}>
          <Caption style={styles.fill}>
            {t('account.holdings.unitsAtPrice', { units: formatUnits(units), price: formatPrice(nav) })}
          </Caption>
          <Caption>{formatPercent(percent)}</Caption>
        </View>
        <Row>
          <Caption>{t('common.asAt', { date: formatDate(navDate) })}</Caption>
          <Caption>
            {t(Number(gain) < 0 ? 'account.holdings.loss' : 'account.holdings.gain')}{' '}
            <ChangeText variant="caption" weight="medium" value={gain} formatValue={formatAmount} />
          </Caption>
        </Row>
      </Touchable>
      {fund && (
        <Row>
          <FactsheetButton fund={fund} />
          <Caption>
            {fund.riskClass ? t('common.riskClass', { riskClass: fund.riskClass }) : t('common.notRated')}
          </Caption>
        </Row>
      )}
    </View>
  );
}

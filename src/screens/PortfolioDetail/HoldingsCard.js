import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { styles } from './styles';
import { AppText, Card, DividedList, Icon, Row, Touchable } from '../../components';
import { PortfolioValue } from '../../components/PortfolioValue/PortfolioValue';
import { useLocale } from '../../hooks/useLocale';
import { formatPrice, formatUnits } from '../../utils/formatNumbers';
import { calculateValuation } from '../../utils/portfolioValuation';

function HoldingRow({ holding, funds }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const { id: holdingId, portfolioId, fundId, units, buyPrice, buyDate } = holding;
  return (
    <Touchable
      onPress={() => navigation.navigate('HoldingEditor', { portfolioId, holdingId })}
      style={styles.holding}
    >
      <View style={styles.holdingTitle}>
        <AppText variant="label" style={styles.fill}>
          {funds.getUniqueFundName(fundId)}
        </AppText>
        <Icon name="chevron-right" color="secondary" />
      </View>
      <Row style={styles.purchase}>
        <AppText variant="caption" color="secondary">
          {t('portfolios.holding.purchase', { units: formatUnits(units), price: formatPrice(buyPrice) })}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatDate(buyDate)}
        </AppText>
      </Row>
      <PortfolioValue valuation={calculateValuation([holding], funds.findFund)} />
    </Touchable>
  );
}

export function HoldingsCard({ holdings, funds }) {
  const { t } = useLocale();
  return (
    <Card title={t('portfolios.holdings')} isList>
      <DividedList>
        {holdings.map((holding) => (
          <HoldingRow key={holding.id} holding={holding} funds={funds} />
        ))}
      </DividedList>
    </Card>
  );
}

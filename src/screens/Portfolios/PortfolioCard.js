import { useTranslation } from 'react-i18next';

import { styles } from './styles';
import { Card, Icon, ListRow } from '../../components';
import { PortfolioValue } from '../../components/PortfolioValue/PortfolioValue';
import { calculateValuation } from '../../utils/portfolioValuation';

export function PortfolioCard({ portfolio: { name, holdings }, funds, onPress }) {
  const { t } = useTranslation();
  const holdingCount = holdings.length;
  return (
    <Card onPress={onPress}>
      <ListRow
        accessible={false}
        icon="briefcase-outline"
        title={name}
        subtitle={t(holdingCount === 1 ? 'portfolios.oneHolding' : 'portfolios.holdingCount', {
          holdingCount,
        })}
        trailing={<Icon name="chevron-right" color="secondary" />}
        style={styles.titleRow}
      />
      {holdingCount > 0 && !funds.isLoading && (
        <PortfolioValue variant="title" valuation={calculateValuation(holdings, funds.findFund)} />
      )}
    </Card>
  );
}

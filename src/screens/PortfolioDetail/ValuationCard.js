import { useTranslation } from 'react-i18next';

import { styles } from './styles';
import { Card, ChangeText, FigureRow } from '../../components';
import { formatAmount } from '../../utils/formatNumbers';

export function ValuationCard({ valuation: { cost, value, gain, returnPercent } }) {
  const { t } = useTranslation();
  return (
    <Card testID="portfolioValuation" style={styles.valuationCard}>
      <FigureRow label={t('portfolios.cost')} value={formatAmount(cost)} />
      {value !== null && (
        <>
          <FigureRow
            label={t('portfolios.gain')}
            value={<ChangeText variant="strong" value={gain} formatValue={formatAmount} />}
          />
          <FigureRow
            label={t('portfolios.return')}
            value={<ChangeText variant="strong" value={returnPercent} />}
          />
        </>
      )}
    </Card>
  );
}

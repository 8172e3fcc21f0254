import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HoldingsCard } from './HoldingsCard';
import { PortfolioActions } from './PortfolioActions';
import { ValuationCard } from './ValuationCard';
import { ValueSummary } from './ValueSummary';
import { Banner, Button, EmptyState, Screen, Skeleton } from '../../components';
import { PortfolioNotice } from '../../components/PortfolioNotice/PortfolioNotice';
import { MissingPricesBanner } from '../../components/PortfolioValue/MissingPricesBanner';
import { useFunds } from '../../hooks/useFunds';
import { MAX_HOLDINGS_PER_PORTFOLIO, selectPortfolios } from '../../store/portfoliosSlice';
import { calculateValuation } from '../../utils/portfolioValuation';

export function PortfolioDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const funds = useFunds();
  const { portfolioId } = route.params;
  const portfolio = useSelector(selectPortfolios).find(({ id }) => id === portfolioId);
  if (!portfolio)
    return (
      <PortfolioNotice title={t('portfolios.notFoundTitle')} message={t('portfolios.notFoundMessage')} />
    );

  const { holdings } = portfolio;
  const valuation = calculateValuation(holdings, funds.findFund);
  const isFull = holdings.length >= MAX_HOLDINGS_PER_PORTFOLIO;
  const frameProps = { title: portfolio.name, actions: <PortfolioActions portfolio={portfolio} /> };
  const addButton = {
    icon: 'plus',
    label: t('portfolios.holding.add'),
    onPress: () => navigation.navigate('HoldingEditor', { portfolioId }),
  };

  if (holdings.length === 0) {
    return (
      <Screen {...frameProps}>
        <EmptyState
          icon="chart-donut"
          title={t('portfolios.noHoldingsTitle')}
          message={t('portfolios.noHoldingsMessage')}
          action={addButton}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...frameProps}
      resource={funds}
      summary={<ValueSummary value={valuation.value} holdings={holdings} funds={funds} />}
      footer={
        <>
          {isFull && (
            <Banner message={t('portfolios.holding.limit', { maxCount: MAX_HOLDINGS_PER_PORTFOLIO })} />
          )}
          <Button {...addButton} disabled={isFull} />
        </>
      }
    >
      {funds.isLoading ? (
        <Skeleton cardCount={2} />
      ) : (
        <>
          <MissingPricesBanner funds={funds} />
          {funds.data && valuation.value === null && (
            <Banner tone="warning" message={t('portfolios.priceMissing')} />
          )}
          <ValuationCard valuation={valuation} />
          <HoldingsCard holdings={holdings} funds={funds} />
        </>
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HoldingForm } from './HoldingForm';
import { NEW_PORTFOLIO_ID } from './holdingSchema';
import { PortfolioNotice } from '../../components/PortfolioNotice/PortfolioNotice';
import {
  MAX_HOLDINGS_PER_PORTFOLIO,
  MAX_PORTFOLIO_COUNT,
  selectPortfolios,
} from '../../store/portfoliosSlice';

/** Returns the IDs of the portfolios that can take another holding, narrowed to `portfolioId` if that is set. */
function listAvailablePortfolioIds(portfolios, portfolioId) {
  const portfolioIds = portfolios
    .filter(({ holdings }) => holdings.length < MAX_HOLDINGS_PER_PORTFOLIO)
    .map(({ id }) => id);
  if (portfolioId) return portfolioIds.filter((id) => id === portfolioId);
  return portfolios.length < MAX_PORTFOLIO_COUNT ? [...portfolioIds, NEW_PORTFOLIO_ID] : portfolioIds;
}

export function HoldingEditorScreen({ route }) {
  const { t } = useTranslation();
  const { fundId, portfolioId, holdingId } = route.params ?? {};
  // The portfolios as the screen found them, so that saving or removing does not replace the form as it closes.
  const [portfolios] = useState(useSelector(selectPortfolios));
  const holding = portfolios.flatMap(({ holdings }) => holdings).find(({ id }) => id === holdingId);
  const portfolioIds = holding ? [holding.portfolioId] : listAvailablePortfolioIds(portfolios, portfolioId);

  if (holdingId && !holding)
    return (
      <PortfolioNotice
        title={t('portfolios.holding.notFoundTitle')}
        message={t('portfolios.notFoundMessage')}
      />
    );
  if (portfolioId && !portfolios.some(({ id }) => id === portfolioId))
    return (
      <PortfolioNotice title={t('portfolios.notFoundTitle')} message={t('portfolios.notFoundMessage')} />
    );
  if (portfolioIds.length === 0)
    return (
      <PortfolioNotice
        title={t('portfolios.holding.limitTitle')}
        message={t('portfolios.holding.limit', { maxCount: MAX_HOLDINGS_PER_PORTFOLIO })}
      />
    );
  return (
    <HoldingForm
      key={holdingId ?? fundId}
      holding={holding}
      fundId={fundId}
      portfolios={portfolios}
      portfolioIds={portfolioIds}
    />
  );
}

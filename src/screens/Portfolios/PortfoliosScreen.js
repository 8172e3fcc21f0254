import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { PortfolioCard } from './PortfolioCard';
import { Banner, Button, EmptyState, NameDialog, Screen } from '../../components';
import { MissingPricesBanner } from '../../components/PortfolioValue/MissingPricesBanner';
import { useFunds } from '../../hooks/useFunds';
import { createPortfolio, MAX_PORTFOLIO_COUNT, selectPortfolios } from '../../store/portfoliosSlice';

export function PortfoliosScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const funds = useFunds();
  const portfolios = useSelector(selectPortfolios);
  const [isNaming, setIsNaming] = useState(false);
  const isEmpty = portfolios.length === 0;
  const isAtLimit = portfolios.length >= MAX_PORTFOLIO_COUNT;
  const createButton = { icon: 'plus', label: t('portfolios.create'), onPress: () => setIsNaming(true) };
  const openPortfolio = (portfolioId) => navigation.navigate('PortfolioDetail', { portfolioId });

  return (
    <Screen
      title={t('portfolios.title')}
      resource={funds}
      footer={
        !isEmpty && (
          <>
            {isAtLimit && <Banner message={t('portfolios.limit', { maxCount: MAX_PORTFOLIO_COUNT })} />}
            <Button {...createButton} disabled={isAtLimit} />
          </>
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="briefcase-outline"
          title={t('portfolios.emptyTitle')}
          message={t('portfolios.emptyMessage')}
          action={createButton}
        />
      ) : (
        <MissingPricesBanner funds={funds} />
      )}
      {portfolios.map((portfolio) => (
        <PortfolioCard
          key={portfolio.id}
          portfolio={portfolio}
          funds={funds}
          onPress={() => openPortfolio(portfolio.id)}
        />
      ))}
      {isNaming && (
        <NameDialog
          title={t('portfolios.create')}
          label={t('portfolios.name')}
          namedRecords={portfolios}
          onSave={(name) => openPortfolio(dispatch(createPortfolio(name)))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { DeleteButton, IconButton, NameDialog } from '../../components';
import { portfolioDeleted, portfolioRenamed, selectPortfolios } from '../../store/portfoliosSlice';

export function PortfolioActions({ portfolio }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const portfolios = useSelector(selectPortfolios);
  const [isRenaming, setIsRenaming] = useState(false);

  function deletePortfolio() {
    navigation.goBack();
    dispatch(portfolioDeleted(portfolio.id));
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="pencil-outline"
        label={t('portfolios.rename')}
        onPress={() => setIsRenaming(true)}
      />
      <DeleteButton
        variant="header"
        label={t('portfolios.delete')}
        question={t('portfolios.deleteQuestion', { name: portfolio.name })}
        message={t('portfolios.deleteMessage')}
        onDelete={deletePortfolio}
      />
      {isRenaming && (
        <NameDialog
          title={t('portfolios.rename')}
          label={t('portfolios.name')}
          initialName={portfolio.name}
          namedRecords={portfolios.filter(({ id }) => id !== portfolio.id)}
          onSave={(name) => dispatch(portfolioRenamed({ portfolioId: portfolio.id, name }))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { HoldingFields } from './HoldingFields';
import { createHoldingSchema, NEW_PORTFOLIO_ID } from './holdingSchema';
import { PortfolioFields } from './PortfolioFields';
import { EditorScreen } from '../../components';
import { MissingPricesBanner } from '../../components/PortfolioValue/MissingPricesBanner';
import { useFunds } from '../../hooks/useFunds';
import { usePlatform } from '../../hooks/usePlatform';
import { createPortfolio, holdingRemoved, holdingSaved } from '../../store/portfoliosSlice';
import { getLocalDate } from '../../utils/formatDates';

/** Edits `holding`, or adds one of `fundId` to one of `portfolioIds`. It ends on the holding's portfolio. */
export function HoldingForm({ holding, fundId = '', portfolios, portfolioIds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { crypto } = usePlatform();
  const funds = useFunds();
  const isSelectableFund = (id) => id === holding?.fundId || Boolean(funds.findFund(id));
  const initialValues = holding ?? {
    portfolioId: portfolioIds[0],
    portfolioName: portfolios.length === 0 ? t('portfolios.defaultName') : '',
    fundId,
    units: '',
    buyPrice: '',
    buyDate: getLocalDate(),
  };

  function saveHolding({ portfolioName, ...fields }) {
    const portfolioId =
      fields.portfolioId === NEW_PORTFOLIO_ID ? dispatch(createPortfolio(portfolioName)) : fields.portfolioId;
    dispatch(holdingSaved({ id: crypto.generateUuid(), ...fields, portfolioId }));
    return portfolioId;
  }

  return (
    <EditorScreen
      title={t(holding ? 'portfolios.holding.edit' : 'portfolios.holding.add')}
      initialValues={initialValues}
      schema={createHoldingSchema(portfolios, isSelectableFund)}
      onSave={saveHolding}
      onDone={(portfolioId = holding.portfolioId) => navigation.popTo('PortfolioDetail', { portfolioId })}
      deleteButton={
        holding && {
          label: t('portfolios.holding.delete'),
          question: t('portfolios.holding.deleteQuestion'),
          message: funds.getFundName(holding.fundId),
          onDelete: () => dispatch(holdingRemoved(holding.id)),
        }
      }
    >
      <MissingPricesBanner funds={funds} />
      <PortfolioFields portfolios={portfolios} portfolioIds={portfolioIds} />
      <HoldingFields funds={funds} />
    </EditorScreen>
  );
}

import { useTranslation } from 'react-i18next';

import { NEW_PORTFOLIO_ID } from './holdingSchema';
import { ChipGroup, FieldFrame, TextField, useFormField } from '../../components';

/** Chooses among `portfolioIds`, and names a new portfolio. A single existing portfolio needs neither. */
export function PortfolioFields({ portfolios, portfolioIds }) {
  const { t } = useTranslation();
  const { value: portfolioId, setValue } = useFormField('portfolioId');
  const label = t('portfolios.holding.portfolio');
  const options = portfolioIds.map((value) => ({
    value,
    label: portfolios.find(({ id }) => id === value)?.name ?? t('portfolios.create'),
  }));
  return (
    <>
      {options.length > 1 && (
        <FieldFrame label={label}>
          <ChipGroup label={label} options={options} value={portfolioId} onChange={setValue} />
        </FieldFrame>
      )}
      {portfolioId === NEW_PORTFOLIO_ID && <TextField name="portfolioName" label={t('portfolios.name')} />}
    </>
  );
}

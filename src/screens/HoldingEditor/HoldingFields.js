import { useFormikContext } from 'formik';

import { AmountField, DateField, TextField } from '../../components';
import { FundField } from '../../components/FundField/FundField';
import { useLocale } from '../../hooks/useLocale';
import { getLocalDate } from '../../utils/formatDates';
import { formatPrice } from '../../utils/formatNumbers';

export function HoldingFields({ funds }) {
  const { t, formatDate } = useLocale();
  const { nav, navDate } = funds.findFund(useFormikContext().values.fundId) ?? {};
  return (
    <>
      <FundField name="fundId" label={t('portfolios.holding.fund')} funds={funds} />
      <TextField name="units" label={t('portfolios.holding.units')} inputMode="decimal" />
      <AmountField
        name="buyPrice"
        label={t('portfolios.holding.buyPrice')}
        hint={
          nav && t('portfolios.holding.latestPrice', { price: formatPrice(nav), date: formatDate(navDate) })
        }
      />
      <DateField name="buyDate" label={t('portfolios.holding.buyDate')} maxDate={getLocalDate()} />
    </>
  );
}

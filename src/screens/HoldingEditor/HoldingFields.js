import { useFormikContext } from 'formik';

import { AmountField, DateField, TextField } from '../../components';
import { FundField } from '../../components/FundField/FundField';
import { useLocale } from '../../hooks/useLocale';
import { getLocalDate } from '../../utils/formatDates';
import { describeLatestPrice } from '../../utils/fundLabels';

export function HoldingFields({ funds }) {
  const locale = useLocale();
  const { t } = locale;
  const fund = funds.findFund(useFormikContext().values.fundId);
  return (
    <>
      <FundField name="fundId" funds={funds} />
      <TextField name="units" label={t('portfolios.holding.units')} inputMode="decimal" />
      <AmountField
        name="buyPrice"
        label={t('portfolios.holding.buyPrice')}
        hint={describeLatestPrice(fund, locale)}
      />
      <DateField name="buyDate" label={t('portfolios.holding.buyDate')} maxDate={getLocalDate()} />
    </>
  );
}

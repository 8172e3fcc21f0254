import { useFormikContext } from 'formik';

import { Card, ChangeText, FigureRow } from '../../components';
import { FundField } from '../../components/FundField/FundField';
import { useLocale } from '../../hooks/useLocale';
import { formatPrice } from '../../utils/formatNumbers';

export function FundCard({ funds }) {
  const { t, formatDate } = useLocale();
  const { nav, navDate, dailyChangePercent } = funds.findFund(useFormikContext().values.fundId) ?? {};
  return (
    <Card>
      <FundField name="fundId" label={t('alerts.fund')} funds={funds} />
      {nav && (
        <FigureRow label={t('alerts.priceOnDate', { date: formatDate(navDate) })} value={formatPrice(nav)} />
      )}
      {dailyChangePercent && (
        <FigureRow
          label={t('alerts.dailyChange')}
          value={<ChangeText variant="strong" value={dailyChangePercent} />}
        />
      )}
    </Card>
  );
}

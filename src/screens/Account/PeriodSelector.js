import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';

export function PeriodSelector({ label, returns, period, onChange }) {
  const { t } = useTranslation();
  if (returns.length < 2) return null;
  const options = returns.map(({ period: value }) => ({ value, label: t(`account.periods.${value}`) }));
  return <SegmentedControl label={label} options={options} value={period} onChange={onChange} />;
}

import { useTranslation } from 'react-i18next';

import { AppText, Row } from '..';
import { TONES } from '../../theme';
import { formatAmount, formatPercent, getChangeTone } from '../../utils/formatNumbers';

/** The value, gain and return of a `calculateValuation` result, or a notice where a price is unknown. */
export function PortfolioValue({ valuation: { value, gain, returnPercent }, variant = 'strong' }) {
  const { t } = useTranslation();
  if (value === null) return <AppText color="secondary">{t('portfolios.valueUnavailable')}</AppText>;
  return (
    <Row>
      <AppText variant={variant}>{formatAmount(value)}</AppText>
      <AppText variant="label" color={TONES[getChangeTone(gain)].color}>
        {`${formatAmount(gain, { isSigned: true })} (${formatPercent(returnPercent, { isSigned: true })})`}
      </AppText>
    </Row>
  );
}

import { useTranslation } from 'react-i18next';

import { AppText, ChangeText } from '..';
import { formatPrice } from '../../utils/formatNumbers';

/** The latest price and the daily change of `fund`, as two texts for the parent to lay out. */
export function FundPrice({ fund: { nav, dailyChangePercent } }) {
  const { t } = useTranslation();
  if (!nav) {
    return (
      <AppText variant="caption" color="secondary">
        {t('funds.noPrice')}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant="strong">{formatPrice(nav)}</AppText>
      {dailyChangePercent && <ChangeText variant="caption" weight="medium" value={dailyChangePercent} />}
    </>
  );
}

import { formatPrice } from './formatNumbers';

export function describeRiskClass({ riskClass }, t) {
  return riskClass ? t('common.riskClass', { riskClass }) : t('common.notRated');
}

/** Returns undefined without `fund` or without a price. */
export function describeLatestPrice(fund, { t, formatDate }) {
  if (!fund?.nav) return undefined;
  return t('funds.latestPrice', { price: formatPrice(fund.nav), date: formatDate(fund.navDate) });
}

/** Joins the non-empty `parts` of a caption. The spaces inside a part do not break a line. */
export function joinCaption(parts) {
  return parts
    .filter(Boolean)
    .map((part) => part.replaceAll(' ', '\u00a0'))
    .join('\u00a0· ');
}

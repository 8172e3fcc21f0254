import { parseCalendarDate } from '@banyan/domain/dates';
import { calculatePercentChange } from '@banyan/domain/decimals';
import { getLocalisedField } from '@banyan/domain/languages';
import { normaliseThreshold } from '@banyan/domain/priceAlerts';

const TEXTS = {
  en: {
    dateFormat: 'd LLL yyyy',
    title: (fundName) => `Price alert: ${fundName}`,
    gte: ({ date, price, threshold }) => `The unit price was ${price} on ${date}, at or above ${threshold}.`,
    lte: ({ date, price, threshold }) => `The unit price was ${price} on ${date}, at or below ${threshold}.`,
    pctMove: ({ date, price, threshold, change }) =>
      `The unit price moved ${change} to ${price} on ${date}, beyond your ±${threshold} alert.`,
  },
  'zh-Hant': {
    dateFormat: 'yyyy年M月d日',
    title: (fundName) => `價格提示：${fundName}`,
    gte: ({ date, price, threshold }) => `${date}的單位價格為 ${price}，達到或高於 ${threshold}。`,
    lte: ({ date, price, threshold }) => `${date}的單位價格為 ${price}，達到或低於 ${threshold}。`,
    pctMove: ({ date, price, threshold, change }) =>
      `${date}的單位價格為 ${price}，單日變動 ${change}，超出你設定的 ±${threshold}。`,
  },
};

const PRICE_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'HKD',
  minimumFractionDigits: 4,
});
const CHANGE_FORMAT = new Intl.NumberFormat('en-US', { signDisplay: 'exceptZero', minimumFractionDigits: 2 });

function formatConditionValues({ condition, threshold, nav, previousNav }) {
  if (condition !== 'pctMove') return { threshold: PRICE_FORMAT.format(threshold) };
  return {
    threshold: `${normaliseThreshold(condition, threshold)}%`,
    change: `${CHANGE_FORMAT.format(calculatePercentChange(previousNav, nav))}%`,
  };
}

export const priceAlertMessageRenderer = {
  renderMessage(payload, language) {
    const texts = TEXTS[language];
    return {
      title: texts.title(getLocalisedField(payload, 'fundName', language)),
      body: texts[payload.condition]({
        date: parseCalendarDate(payload.navDate).toFormat(texts.dateFormat, { locale: 'en-US' }),
        price: PRICE_FORMAT.format(payload.nav),
        ...formatConditionValues(payload),
      }),
    };
  },
};

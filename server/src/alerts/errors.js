import { MAX_ACTIVE_ALERT_COUNT, MAX_ALERT_COUNT } from '@banyan/domain/priceAlerts';

export const ALERT_ERRORS = {
  activeAlertLimitReached: {
    status: 409,
    en: `You can have up to ${MAX_ACTIVE_ALERT_COUNT} active price alerts. Pause or delete one first.`,
    'zh-Hant': `最多可啟用 ${MAX_ACTIVE_ALERT_COUNT} 個價格提示，請先暫停或刪除其中一個。`,
  },
  alertLimitReached: {
    status: 409,
    en: `You can save up to ${MAX_ALERT_COUNT} price alerts. Delete one first.`,
    'zh-Hant': `最多可儲存 ${MAX_ALERT_COUNT} 個價格提示，請先刪除其中一個。`,
  },
};

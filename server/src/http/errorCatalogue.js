import { ALERT_ERRORS } from '../alerts/errors.js';
import { AUTH_ERRORS } from '../auth/errors.js';
import { NOTIFICATION_ERRORS } from '../notifications/errors.js';
import { SEMINAR_ERRORS } from '../seminars/errors.js';
import { SWITCH_ERRORS } from '../switches/errors.js';

/** Every error code of the API, with its HTTP status and the reason that users see in each language. */
export const ERROR_CATALOGUE = {
  invalidRequest: {
    status: 400,
    en: 'Some of the details are not valid. Please check them and try again.',
    'zh-Hant': '部分資料不正確，請檢查後再試。',
  },
  unauthorised: {
    status: 401,
    en: 'Your session has ended. Please sign in again.',
    'zh-Hant': '登入時段已結束，請重新登入。',
  },
  notFound: { status: 404, en: 'We could not find that item.', 'zh-Hant': '找不到該項目。' },
  methodNotAllowed: { status: 405, en: 'That action is not supported.', 'zh-Hant': '不支援此操作。' },
  requestTooLarge: { status: 413, en: 'The request is too large.', 'zh-Hant': '提交的資料過大。' },
  tooManyRequests: {
    status: 429,
    en: 'Too many attempts. Please wait a few minutes and try again.',
    'zh-Hant': '嘗試次數過多，請於數分鐘後再試。',
  },
  internalError: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    'zh-Hant': '系統出現問題，請再試一次。',
  },
  serviceUnavailable: {
    status: 503,
    en: 'The service is temporarily unavailable. Please try again shortly.',
    'zh-Hant': '服務暫時未能提供，請稍後再試。',
  },
  ...ALERT_ERRORS,
  ...AUTH_ERRORS,
  ...NOTIFICATION_ERRORS,
  ...SEMINAR_ERRORS,
  ...SWITCH_ERRORS,
};

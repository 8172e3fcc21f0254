export const NOTIFICATION_ERRORS = {
  // Not 401, on which the app ends the member's session.
  deviceNotRegistered: {
    status: 403,
    en: 'This phone is not set up for notifications yet. Please try again.',
    'zh-Hant': '此手機尚未完成通知設定，請再試一次。',
  },
};

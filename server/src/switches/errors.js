export const SWITCH_ERRORS = {
  switchPercentInvalid: {
    status: 400,
    en: 'Each percentage must be a whole number from 0 to 100.',
    'zh-Hant': '每項百分比必須是 0 至 100 的整數。',
  },
  switchFundRepeated: {
    status: 400,
    en: 'Each fund can be chosen only once.',
    'zh-Hant': '每項基金只可選擇一次。',
  },
  switchFundOutsideScheme: {
    status: 400,
    en: 'One of these funds is not offered by this account’s scheme.',
    'zh-Hant': '其中一項基金不屬於此帳戶的計劃。',
  },
  switchTotalInvalid: {
    status: 400,
    en: 'The percentages must add up to 100.',
    'zh-Hant': '百分比總和必須為 100。',
  },
  switchUnchanged: {
    status: 409,
    en: 'This is the same as your current mix. Change at least one fund.',
    'zh-Hant': '此分配與現時相同，請更改最少一項基金。',
  },
  switchNothingToRebalance: {
    status: 409,
    en: 'This account has no holdings to rebalance yet. You can change its future direction.',
    'zh-Hant': '此帳戶暫未持有基金可供重組，你可更改未來供款投資分配。',
  },
  switchAccountClosed: {
    status: 409,
    en: 'A closed account has nothing to switch.',
    'zh-Hant': '帳戶已結束，沒有可轉換的基金。',
  },
  switchPending: {
    status: 409,
    en: 'This account already has a switch in progress. You can make another once it is completed or cancelled.',
    'zh-Hant': '此帳戶已有一項轉換指示正在處理，待該指示完成或取消後方可再次轉換。',
  },
  switchNotCancellable: {
    status: 409,
    en: 'This switch can no longer be cancelled, because we have already acted on it.',
    'zh-Hant': '我們已着手處理此轉換指示，因此不能取消。',
  },
  idempotencyKeyReused: {
    status: 409,
    en: 'We have already received a different version of this switch. Please check your Switch History.',
    'zh-Hant': '我們已收到此轉換指示的另一版本，請查看轉換紀錄。',
  },
};

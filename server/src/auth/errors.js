export const AUTH_ERRORS = {
  invalidAuthorizationRequest: {
    status: 400,
    en: 'This sign-in link is not valid. Please close this page and start again from the Banyan MPF app.',
    'zh-Hant': '此登入連結無效，請關閉此頁，再從榕樹強積金應用程式重新登入。',
  },
  invalidGrant: {
    status: 400,
    en: 'This sign-in has expired. Please sign in again.',
    'zh-Hant': '是次登入已逾時，請重新登入。',
  },
  passwordLinkExpired: {
    status: 400,
    en: 'This link has expired or has already been used. Please request a new one.',
    'zh-Hant': '此連結已過期或已被使用，請重新索取。',
  },
  credentialsIncorrect: {
    status: 403,
    en: 'The member ID, username or password is incorrect.',
    'zh-Hant': '成員編號、用戶名稱或密碼不正確。',
  },
  otpRequired: {
    status: 403,
    en: 'Please confirm with a one-time code.',
    'zh-Hant': '請以一次性密碼確認。',
  },
  otpMalformed: {
    status: 403,
    en: 'Enter the 6 digits from the text message.',
    'zh-Hant': '請輸入短訊內的6位數字。',
  },
  otpIncorrect: {
    status: 403,
    en: 'That code is incorrect. Check the latest text message and try again.',
    'zh-Hant': '一次性密碼不正確，請查看最新的短訊後再試。',
  },
  otpExpired: {
    status: 403,
    en: 'That code has expired or has already been used. Please request a new one.',
    'zh-Hant': '一次性密碼已過期或已被使用，請重新索取。',
  },
  otpAttemptsExceeded: {
    status: 403,
    en: 'Too many incorrect codes. Please sign in again to get a new one.',
    'zh-Hant': '一次性密碼錯誤次數過多，請重新登入以索取新的一次性密碼。',
  },
  biometricRejected: {
    status: 403,
    en: 'Biometric unlock is no longer set up on this phone. Please use a one-time code instead.',
    'zh-Hant': '此手機的生物認證已失效，請改用一次性密碼。',
  },
  smsUnavailable: {
    status: 503,
    en: 'We could not send the text message. Please try again in a moment.',
    'zh-Hant': '暫時未能發送短訊，請稍後再試。',
  },
};

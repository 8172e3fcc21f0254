import { CODE_LIFETIME } from '../oneTimeCodes.js';

const ENGLISH_TEXT = {
  brand: 'Banyan MPF',
  otherLanguage: { tag: 'zh-Hant', name: '繁體中文' },
  securityReminder: 'Our staff will never ask for your password or one-time code.',
  errorTitle: 'We could not continue',
  formatRetryDelay: (minutes) =>
    `Too many attempts. Please try again in ${minutes} ${minutes === 1 ? 'minute' : 'minutes'}.`,

  signInTitle: 'Member sign-in',
  signInIntroduction: 'See your balance, returns and investments.',
  username: 'Member ID or username',
  password: 'Password',
  continue: 'Continue',
  resetPrompt: 'First time here, or forgot your password?',
  resetLink: 'Activate or reset password',
  backToSignIn: 'Back to sign-in',

  codeTitle: 'Check your phone',
  codeSentTo: 'We sent a 6-digit code by SMS to',
  code: 'One-time code',
  codeHint: `The code is valid for ${CODE_LIFETIME.minutes} minutes.`,
  signIn: 'Sign in',
  resendCode: 'Send a new code',
  codeResent: 'We sent a new code. Earlier codes no longer work.',
};

const CHINESE_TEXT = {
  brand: '榕樹強積金',
  otherLanguage: { tag: 'en', name: 'English' },
  securityReminder: '我們的職員絕不會向你索取密碼或一次性密碼。',
  errorTitle: '未能繼續',
  formatRetryDelay: (minutes) => `嘗試次數過多，請於${minutes}分鐘後再試。`,

  signInTitle: '成員登入',
  signInIntroduction: '查看你的帳戶結餘、回報及投資。',
  username: '成員編號或用戶名稱',
  password: '密碼',
  continue: '繼續',
  resetPrompt: '首次使用或忘記密碼？',
  resetLink: '啟動帳戶或重設密碼',
  backToSignIn: '返回登入頁',

  codeTitle: '請查看手機短訊',
  codeSentTo: '6位數字的一次性密碼已發送至',
  code: '一次性密碼',
  codeHint: `一次性密碼於${CODE_LIFETIME.minutes}分鐘內有效。`,
  signIn: '登入',
  resendCode: '重新發送一次性密碼',
  codeResent: '已發送新的一次性密碼，之前的已告失效。',
};

export const PAGE_TEXT = { en: ENGLISH_TEXT, 'zh-Hant': CHINESE_TEXT };

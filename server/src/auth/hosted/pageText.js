import { CODE_LIFETIME } from '../oneTimeCodes.js';
import { LINK_LIFETIME } from '../passwordReset.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../passwordRules.js';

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
  resetTitle: 'Activate or reset password',
  backToSignIn: 'Back to sign-in',

  codeTitle: 'Check your phone',
  codeSentTo: 'We sent a 6-digit code by SMS to',
  code: 'One-time code',
  codeHint: `The code is valid for ${CODE_LIFETIME.minutes} minutes.`,
  signIn: 'Sign in',
  resendCode: 'Send a new code',
  codeResent: 'We sent a new code. Earlier codes no longer work.',

  resetIntroduction: 'We will email you a link, then text a code to your mobile.',
  emailLink: 'Email me a link',
  contactHelp: 'Changed your email or mobile number? Contact member services to update it first.',
  linkLocked: 'Too many incorrect codes. Please request a new link.',
  linkSentTitle: 'Check your email',
  linkSent:
    'If those details match a member, we will send a link to the email address that we have on record.',
  linkSentHint: `The link is valid for ${LINK_LIFETIME.minutes} minutes. If it does not arrive, check your spam folder.`,

  setPasswordTitle: 'Set your password',
  codeWillBeSentTo: 'To confirm that it is you, we will send a code by SMS to',
  sendCode: 'Send code',
  newPassword: 'New password',
  confirmPassword: 'Confirm password',
  passwordHint: `Use at least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
  savePassword: 'Save password',
  passwordViolations: {
    tooShort: `This password is too short. Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    tooLong: `This password is too long. Use at most ${MAX_PASSWORD_LENGTH} characters.`,
    containsIdentifier: 'Your password cannot contain your member ID or username.',
    predictable: 'This password is too easy to guess. Try a few unrelated words.',
    mismatch: 'The two passwords do not match. Please enter them again.',
  },
  passwordSavedTitle: 'Password saved',
  passwordSaved: 'Open the Banyan MPF app and sign in with your new password.',
  passwordSavedHint:
    'For your security, we signed you out and turned off biometric unlock on all your phones.',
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
  resetTitle: '啟動帳戶或重設密碼',
  backToSignIn: '返回登入頁',

  codeTitle: '請查看手機短訊',
  codeSentTo: '6位數字的一次性密碼已發送至',
  code: '一次性密碼',
  codeHint: `一次性密碼於${CODE_LIFETIME.minutes}分鐘內有效。`,
  signIn: '登入',
  resendCode: '重新發送一次性密碼',
  codeResent: '已發送新的一次性密碼，之前的已告失效。',

  resetIntroduction: '我們會先以電郵發送連結，再以短訊發送一次性密碼。',
  emailLink: '以電郵發送連結',
  contactHelp: '如已更改電郵地址或手機號碼，請先聯絡成員服務部更新資料。',
  linkLocked: '一次性密碼錯誤次數過多，請重新索取連結。',
  linkSentTitle: '請查看電郵',
  linkSent: '如資料與成員紀錄相符，我們會將連結發送至已登記的電郵地址。',
  linkSentHint: `連結於${LINK_LIFETIME.minutes}分鐘內有效。如未收到，請查看垃圾郵件匣。`,

  setPasswordTitle: '設定密碼',
  codeWillBeSentTo: '為核實你的身份，我們會以短訊發送一次性密碼至',
  sendCode: '發送一次性密碼',
  newPassword: '新密碼',
  confirmPassword: '確認密碼',
  passwordHint: `最少${MIN_PASSWORD_LENGTH}個字元，建議使用數個互不相關的字詞。`,
  savePassword: '儲存密碼',
  passwordViolations: {
    tooShort: `密碼太短，最少須有${MIN_PASSWORD_LENGTH}個字元。`,
    tooLong: `密碼太長，最多只可有${MAX_PASSWORD_LENGTH}個字元。`,
    containsIdentifier: '密碼不可包含你的成員編號或用戶名稱。',
    predictable: '此密碼太容易被猜中，建議使用數個互不相關的字詞。',
    mismatch: '兩次輸入的密碼不相符，請重新輸入。',
  },
  passwordSavedTitle: '已儲存密碼',
  passwordSaved: '請開啟榕樹強積金應用程式，以新密碼登入。',
  passwordSavedHint: '為保障帳戶安全，你的所有手機均已登出，生物認證亦已停用。',
};

export const PAGE_TEXT = { en: ENGLISH_TEXT, 'zh-Hant': CHINESE_TEXT };

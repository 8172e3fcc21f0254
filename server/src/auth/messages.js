const CODE_ACTIONS = {
  signIn: { en: 'sign in', 'zh-Hant': '登入' },
  passwordReset: { en: 'set your password', 'zh-Hant': '設定密碼' },
  switch: { en: 'confirm a fund switch', 'zh-Hant': '確認基金轉換' },
  biometricEnrolment: { en: 'turn on biometric unlock', 'zh-Hant': '啟用生物認證' },
};

/** Returns the SMS text, which names the purpose so that a member can recognise a request by someone else. */
export function formatCodeMessage({ code, purpose, minutes }, language) {
  const action = CODE_ACTIONS[purpose][language];
  return {
    en: `Banyan MPF: ${code} is your code to ${action}. It expires in ${minutes} minutes. Never share it with anyone.`,
    'zh-Hant': `榕樹強積金：你用於${action}的一次性密碼是 ${code}，${minutes}分鐘內有效。切勿向任何人透露。`,
  }[language];
}

/** Returns the `subject` and `text` of the email that serves both activation and password reset. */
export function formatPasswordLinkEmail({ name, url, minutes }, language) {
  return {
    en: {
      subject: 'Set your Banyan MPF password',
      text: [
        `Dear ${name},`,
        `To activate your account or reset your password, open this link within ${minutes} minutes. We will also send a code to your mobile.`,
        url,
        'If you did not ask for this link, you can ignore this email. Nothing has changed.',
      ].join('\n\n'),
    },
    'zh-Hant': {
      subject: '設定你的榕樹強積金密碼',
      text: [
        `${name}：`,
        `請於${minutes}分鐘內開啟以下連結，以啟動帳戶或重設密碼。我們亦會發送一次性密碼至你的手機。`,
        url,
        '如你沒有索取此連結，請不必理會本電郵，你的帳戶並無任何更改。',
      ].join('\n\n'),
    },
  }[language];
}

export function formatPasswordChangedEmail({ name }, language) {
  return {
    en: {
      subject: 'Your Banyan MPF password has been set',
      text: `Dear ${name},\n\nA new password has been set for your account. If this was not you, contact member services at once.`,
    },
    'zh-Hant': {
      subject: '你的榕樹強積金密碼已設定',
      text: `${name}：\n\n你的帳戶已設定新密碼。如非你本人操作，請立即聯絡成員服務部。`,
    },
  }[language];
}

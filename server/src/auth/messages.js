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

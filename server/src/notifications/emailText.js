import { getLocalisedField } from '@banyan/domain/languages';

const TEXTS = {
  en: {
    formatGreeting: (name) => `Dear ${name},`,
    signature: 'Banyan MPF\nThis email was sent automatically. Please do not reply.',
  },
  'zh-Hant': {
    formatGreeting: (name) => `${name} 你好：`,
    signature: '榕樹強積金\n此電郵由系統自動發出，請勿回覆。',
  },
};

/**
 * Returns the plain text of an email: a greeting, the non-empty `paragraphs` and the signature.
 * `member` has `name_en`, `name_zh` and `language`.
 */
export function formatEmailText(member, paragraphs) {
  const { formatGreeting, signature } = TEXTS[member.language];
  const greeting = formatGreeting(getLocalisedField(member, 'name', member.language));
  return [greeting, ...paragraphs.filter(Boolean), signature].join('\n\n');
}

import { parseCalendarDate } from '@banyan/domain/dates';

import { formatEmailText } from '../notifications/emailText.js';

// Each event maps to its title and body.
const TEXTS = {
  en: {
    dateFormat: 'd LLL yyyy',
    detailsHint: 'For the details, open Switch History in the Banyan MPF app.',
    Rescheduled: (ref, date) => [
      'New dealing date for your fund switch',
      `There is no dealing on the original date, so switch ${ref} will be dealt on ${date}.`,
    ],
    Processing: (ref) => [
      'Your fund switch is being processed',
      `We are processing switch ${ref} and will tell you when it is completed.`,
    ],
    Completed: (ref) => ['Your fund switch is completed', `Your account now reflects switch ${ref}.`],
    Rejected: (ref) => [
      'Your fund switch was rejected',
      `We could not carry out switch ${ref}, so your investments are unchanged. The app shows the reason.`,
    ],
    Cancelled: (ref) => [
      'Your fund switch was cancelled',
      `You cancelled switch ${ref}, so your investments are unchanged.`,
    ],
  },
  'zh-Hant': {
    dateFormat: 'yyyy年M月d日',
    detailsHint: '詳情請於榕樹強積金應用程式查看「轉換紀錄」。',
    Rescheduled: (ref, date) => [
      '基金轉換的交易日已更改',
      `原定日期暫停交易，轉換指示 ${ref} 將改於${date}執行。`,
    ],
    Processing: (ref) => ['基金轉換處理中', `我們正在處理轉換指示 ${ref}，完成後會通知你。`],
    Completed: (ref) => ['基金轉換已完成', `你的帳戶已按轉換指示 ${ref} 更新。`],
    Rejected: (ref) => [
      '基金轉換已被拒絕',
      `我們未能執行轉換指示 ${ref}，你的投資維持不變。請於應用程式查看原因。`,
    ],
    Cancelled: (ref) => ['基金轉換已取消', `你已取消轉換指示 ${ref}，你的投資維持不變。`],
  },
};

function renderMessage({ switchRef, status, dealingDate, isRescheduled }, language) {
  const texts = TEXTS[language];
  const date = parseCalendarDate(dealingDate).toFormat(texts.dateFormat, { locale: 'en-US' });
  const [title, body] = texts[isRescheduled ? 'Rescheduled' : status](switchRef, date);
  return { title, body };
}

function renderEmail({ payload, member }) {
  const { title, body } = renderMessage(payload, member.language);
  return {
    subject: `${title} (${payload.switchRef})`,
    text: formatEmailText(member, [body, TEXTS[member.language].detailsHint]),
  };
}

/** Renders the payload that `updateSwitches` writes: `{ switchRef, status, dealingDate, isRescheduled }`. */
export const switchMessageRenderer = { renderMessage, renderEmail };

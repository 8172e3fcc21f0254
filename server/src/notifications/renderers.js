import { priceAlertMessageRenderer } from '../alerts/messages.js';
import { seminarMessageRenderer } from '../seminars/messages.js';
import { switchMessageRenderer } from '../switches/messages.js';

/**
 * The renderer of each message kind. Text holds no member amounts.
 *
 * - `renderMessage(payload, language)` returns `{ title, body, isSilent? }`. A silent message is applied but not shown.
 * - `renderEmail({ payload, member, config })`, for a kind that goes by email, returns nodemailer fields such as
 *   `{ subject, text, icalEvent }`. `member` is `{ id, name_en, name_zh, email, language }`.
 */
export const MESSAGE_RENDERERS = {
  seminar: seminarMessageRenderer,
  switch: switchMessageRenderer,
  priceAlert: priceAlertMessageRenderer,
};

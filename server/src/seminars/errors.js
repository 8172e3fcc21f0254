export const SEMINAR_ERRORS = {
  seminarFull: {
    status: 409,
    en: 'This seminar is now full. You can join the waiting list.',
    'zh-Hant': '此講座名額已滿，你可以加入候補名單。',
  },
  registrationClosed: {
    status: 409,
    en: 'Registration for this seminar has closed.',
    'zh-Hant': '此講座已截止登記。',
  },
  seminarStarted: { status: 409, en: 'This seminar has already started.', 'zh-Hant': '此講座已經開始。' },
  seminarEnded: { status: 409, en: 'This seminar has ended.', 'zh-Hant': '此講座已經結束。' },
  seminarCancelled: { status: 409, en: 'This seminar has been cancelled.', 'zh-Hant': '此講座已取消。' },
};

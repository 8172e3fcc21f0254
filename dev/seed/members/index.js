import { TEST_LOGINS } from '../testLogins.js';

const PROFILES = {
  longHistory: { name_en: 'Chan Mei Ling', name_zh: '陳美玲', language: 'en' },
  newJoiner: { name_en: 'Jason Wong', name_zh: '黃俊傑', language: 'en' },
  defaultStrategy: { name_en: 'Grace Lee', name_zh: '李慧恩', language: 'zh-Hant' },
  noTransactions: { name_en: 'Kevin Ho', name_zh: '何家俊', language: 'en' },
  largeBalance: { name_en: 'Victor Lam', name_zh: '林偉德', language: 'en' },
};

/** Rows of the `members` import, without `password_hash`. */
export const MEMBERS = Object.entries(TEST_LOGINS).map(([key, { memberId, username, mobile, email }]) => ({
  id: memberId,
  ...PROFILES[key],
  mobile,
  email,
  username,
}));

import { LANGUAGES } from '@banyan/domain/languages';

import { memoiseParser } from './memoiseParser.js';
import { CellError } from '../importErrors.js';
import { normaliseName } from '../reading/normaliseName.js';

const MAX_IDENTIFIER_LENGTH = 64;
const MAX_EMAIL_LENGTH = 254;
const MAX_URL_LENGTH = 2000;

function checkLength(text, maxLength) {
  if (text.length > maxLength) throw new CellError(`is longer than ${maxLength} characters`);
}

/** Removes the `="007"` and `'007` wrappers that keep digits as text, and refuses digits that Excel rounded. */
function unwrapDigits(text) {
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) {
    throw new CellError('is in scientific notation, which drops digits; export the column as Text');
  }
  return text.replace(/^="(.+)"$|^'(.+)$/, '$1$2');
}

/** Free text, which may have several lines. No-break spaces, which pasted text brings, would prevent wrapping. */
export function defineText({ maxLength = 200 } = {}) {
  return {
    isFreeText: true,
    parse(text) {
      checkLength(text, maxLength);
      return text.replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
    },
  };
}

/** An identifier, which stays text. */
export function defineIdentifier() {
  return {
    parse(text) {
      const identifier = unwrapDigits(text);
      checkLength(identifier, MAX_IDENTIFIER_LENGTH);
      if (/[\p{Cc}\p{Cf}]/u.test(identifier))
        throw new CellError('contains a line break or an invisible character');
      return identifier;
    },
  };
}

/** One of `values`, in any letter case or spacing. `aliases` maps other spellings to values. */
export function defineEnum(values, aliases = {}) {
  const entries = [...values.map((value) => [String(value), value]), ...Object.entries(aliases)];
  const valuesByName = new Map(entries.map(([name, value]) => [normaliseName(name), value]));
  return {
    values,
    parse: memoiseParser((text) => {
      const value = valuesByName.get(normaliseName(text));
      if (value === undefined) throw new CellError(`is not one of ${values.join(', ')}`);
      return value;
    }),
  };
}

export function defineBoolean() {
  return defineEnum([true, false], {
    yes: true,
    y: true,
    1: true,
    是: true,
    no: false,
    n: false,
    0: false,
    否: false,
  });
}

export function defineLanguage() {
  const chineseNames = [
    'zh',
    'zh-HK',
    'zh-TW',
    'zh-Hant-HK',
    'Chinese',
    'Traditional Chinese',
    '中文',
    '繁體中文',
  ];
  const chineseAliases = Object.fromEntries(chineseNames.map((name) => [name, 'zh-Hant']));
  return defineEnum(LANGUAGES, { 'en-HK': 'en', English: 'en', 英文: 'en', ...chineseAliases });
}

/** An absolute http or https URL. */
export function defineUrl() {
  return {
    parse(text) {
      checkLength(text, MAX_URL_LENGTH);
      if (!/^https?:\/\/\S+$/i.test(text) || !URL.canParse(text))
        throw new CellError('is not an http or https URL');
      return text;
    },
  };
}

export function defineEmail() {
  return {
    parse(text) {
      checkLength(text, MAX_EMAIL_LENGTH);
      if (!/^[^\s@,;:<>()"]+@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]+$/u.test(text))
        throw new CellError('is not one email address');
      return text;
    },
  };
}

/** A phone number, in E.164 form. Eight digits without a country code are a Hong Kong number. */
export function definePhone() {
  return {
    parse(text) {
      const digits = unwrapDigits(text)
        .normalize('NFKC')
        .replace(/[\s().-]/g, '')
        .replace(/^00/, '+');
      const localNumber = /^(?:\+?852)?([2-9]\d{7})$/.exec(digits)?.[1];
      if (localNumber) return `+852${localNumber}`;
      if (/^\+(?!852)[1-9]\d{7,14}$/.test(digits)) return digits;
      throw new CellError('is neither an 8-digit Hong Kong number nor a number with + and its country code');
    },
  };
}

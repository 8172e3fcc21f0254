export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;

const MIN_DISTINCT_CHARACTERS = 5;
const MIN_IDENTIFIER_LENGTH = 4;
const COMMON_WORD_PATTERN = /p[a@]ssw[o0]rd|banyan|mpf|hongkong|qwerty/g;
const SEQUENCES = [
  '0123456789'.repeat(3),
  '9876543210'.repeat(3),
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
];

function isPredictable(lowerCasePassword) {
  const remainder = lowerCasePassword.replace(COMMON_WORD_PATTERN, '');
  return (
    new Set(remainder).size < MIN_DISTINCT_CHARACTERS ||
    SEQUENCES.some((sequence) => sequence.includes(remainder))
  );
}

/** Returns the name of the first rule that `password` breaks, or null. `identifiers` are the member's sign-in names. */
export function findPasswordViolation(password, identifiers) {
  const characterCount = [...password].length;
  if (characterCount < MIN_PASSWORD_LENGTH) return 'tooShort';
  if (characterCount > MAX_PASSWORD_LENGTH) return 'tooLong';
  const lowerCasePassword = password.toLowerCase();
  const containsIdentifier = identifiers.some(
    (identifier) =>
      identifier.length >= MIN_IDENTIFIER_LENGTH && lowerCasePassword.includes(identifier.toLowerCase()),
  );
  if (containsIdentifier) return 'containsIdentifier';
  return isPredictable(lowerCasePassword) ? 'predictable' : null;
}

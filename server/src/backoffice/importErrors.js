import { IMPORT_LIMITS } from './limits.js';

const MAX_DISPLAYED_VALUE_LENGTH = 80;
const SALT_AND_HASH_PATTERN = /\$[A-Za-z0-9+/]{11,}\$[A-Za-z0-9+/]*/g;

/** Removes the salt and digest of any password hash, which a misaligned file can put in any column. */
export function redactPasswordHashes(text) {
  return text.replace(SALT_AND_HASH_PATTERN, '[redacted]');
}

/** Refuses one cell. `message` continues a sentence whose subject is the value: "is not a number". */
export class CellError extends Error {
  constructor(message, column) {
    super(message);
    this.column = column;
  }
}

function formatProblem({ rowNumber, column, value, message }) {
  if (value === null) return `row ${rowNumber}, column ${column}: the value ${message}`;
  const suffix = value.length > MAX_DISPLAYED_VALUE_LENGTH ? '…' : '';
  const displayedValue = JSON.stringify(value.slice(0, MAX_DISPLAYED_VALUE_LENGTH) + suffix);
  return `row ${rowNumber}, column ${column}: ${displayedValue} ${message}`;
}

/** Refuses a file. `problems` is `[{ rowNumber, column, value, message }]`; a secret `value` is null. */
export class ImportError extends Error {
  constructor(problems) {
    const sortedProblems = problems
      .map((problem) => ({ ...problem, value: problem.value && redactPasswordHashes(problem.value) }))
      .sort((first, second) => first.rowNumber - second.rowNumber);
    const rowCount = new Set(problems.map((problem) => problem.rowNumber)).size;
    const lines = sortedProblems.map(formatProblem);
    if (problems.length >= IMPORT_LIMITS.problemCount) {
      lines.push(`Checking stopped at the limit of ${IMPORT_LIMITS.problemCount} problems.`);
    }
    super(`${rowCount} bad ${rowCount === 1 ? 'row' : 'rows'}; nothing was changed\n${lines.join('\n')}`);
    this.problems = sortedProblems;
  }
}

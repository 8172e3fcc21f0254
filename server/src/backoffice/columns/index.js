export { defineDate, defineDateTime, defineMonth } from './dateColumns.js';
export { defineDecimal, defineInteger, definePercent } from './numberColumns.js';
export * from './textColumns.js';

/** Lets a file omit the column, which keeps stored values, or leave a cell empty, which stores `defaultValue`. */
export function makeOptional(columnType, defaultValue = null) {
  return { ...columnType, isOptional: true, defaultValue };
}

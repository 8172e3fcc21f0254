import { getDateOrderEvidence } from '../columns/dateColumns.js';
import { getDecimalMarkEvidence } from '../columns/numberColumns.js';
import { ImportError } from '../importErrors.js';

/** Returns the first conclusive result of `getEvidence` among the cells of `fields`, or undefined. */
async function findEvidence(table, fields, getEvidence) {
  for await (const { cells } of table.readRows()) {
    for (const field of fields) {
      const evidence = getEvidence(field.getText(cells));
      if (evidence && evidence !== 'ambiguous') return evidence;
    }
  }
  return undefined;
}

async function detectDecimalMark(table, fields) {
  if (!table.delimiter || table.delimiter === ',') return '.';
  const numberFields = fields.filter((field) => field.columnType.usesDecimalMark);
  if (numberFields.length === 0) return '.';
  const decimalMark = await findEvidence(table, numberFields, getDecimalMarkEvidence);
  // Excel writes semicolons in the locales that use a decimal comma, so `1.234` there has two readings.
  return decimalMark ?? (table.delimiter === ';' ? undefined : '.');
}

/** Returns the conventions that hold for a whole file, which every column's `parse` receives. */
export async function detectFileFormat(table, fields, { dateOrder, today }) {
  return {
    dateOrder,
    today,
    decimalMark: await detectDecimalMark(table, fields),
  };
}

/** Returns the first of `dateFields` whose text in `cells` depends on the date order. */
export function findOrderDependentField(dateFields, cells) {
  return dateFields.find((field) => getDateOrderEvidence(field.getText(cells)));
}

/** Returns the date order that the file's dates prove. Without proof, it refuses the cell `location`. */
export async function detectDateOrder(table, dateFields, location) {
  const dateOrder = await findEvidence(table, dateFields, getDateOrderEvidence);
  if (dateOrder) return dateOrder;
  const message =
    'is ambiguous: day and month cannot be told apart anywhere in the file; pass --date-order dmy|mdy';
  throw new ImportError([{ ...location, message }]);
}

import { CellError } from '../importErrors.js';

/** The text of a workbook cell whose formula has no saved result. */
export const UNCALCULATED_FORMULA_TEXT = '#UNCALCULATED!';

const ERROR_VALUE_PATTERN =
  /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC|FIELD|BLOCKED|BUSY|CONNECT|UNKNOWN|ERROR)!|#{2,})$/;

/** Throws if `text` is what a spreadsheet shows for a value that it could not compute. */
export function assertNoSpreadsheetError(text) {
  if (text === UNCALCULATED_FORMULA_TEXT) {
    throw new CellError('marks a formula without a saved result; open the workbook in Excel and save it');
  }
  if (ERROR_VALUE_PATTERN.test(text)) throw new CellError('is a spreadsheet error value');
}

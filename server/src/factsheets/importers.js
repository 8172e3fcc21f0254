import { factsheetImporter } from './factsheetImporter.js';
import { holdingImporter } from './holdingImporter.js';

export const FACTSHEET_IMPORTERS = [factsheetImporter, holdingImporter];

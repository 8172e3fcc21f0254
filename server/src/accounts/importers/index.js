import { accountImporter } from './accounts.js';
import { directionImporter } from './directions.js';
import { transactionImporter } from './transactions.js';

export const ACCOUNT_IMPORTERS = [accountImporter, transactionImporter, directionImporter];

import { extent } from 'd3-array';

import { useLocale } from './useLocale';
import { isClosed } from '../utils/accounts';

const ACCOUNT_SUFFIX_LENGTH = 4;

/** Returns the functions that name accounts and their dates, alike on every member screen. */
export function useAccountLabels() {
  const { t, formatDateRange } = useLocale();
  return {
    /** The date of the prices of `holdings`, or their range where they differ. */
    formatPriceDates: (holdings) => formatDateRange(...extent(holdings, (holding) => holding.navDate)),
    getAccountName: (account) => t(`account.types.${account.type}`),
    /** The type in one word, with the end of the account number where two of `accounts` would share a name. */
    getShortAccountName(account, accounts) {
      const hasSameName = (other) => other.type === account.type && isClosed(other) === isClosed(account);
      const suffix =
        accounts.filter(hasSameName).length > 1
          ? ` ··${account.accountNo.slice(-ACCOUNT_SUFFIX_LENGTH)}`
          : '';
      const name = `${t(`account.shortTypes.${account.type}`)}${suffix}`;
      return isClosed(account) ? t('account.closed.name', { name }) : name;
    },
  };
}

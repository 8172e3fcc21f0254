import { extent } from 'd3-array';

import { useLocale } from './useLocale';

const ACCOUNT_SUFFIX_LENGTH = 4;

/** Returns the functions that name accounts and their dates, alike on every member screen. */
export function useAccountLabels() {
  const { t, formatDate } = useLocale();

  function formatDateRange(startDate, endDate) {
    if (startDate === endDate) return formatDate(endDate);
    return t('common.dateRange', { startDate: formatDate(startDate), endDate: formatDate(endDate) });
  }

  return {
    formatDateRange,
    /** The date of the prices of `holdings`, or their range where they differ. */
    formatPriceDates: (holdings) => formatDateRange(...extent(holdings, (holding) => holding.navDate)),
    getAccountName: (account) => t(`account.types.${account.type}`),
    /** The type in one word, with the end of the account number where `accounts` has two of that type. */
    getShortAccountName(account, accounts) {
      const typeName = t(`account.shortTypes.${account.type}`);
      const isAmbiguous = accounts.filter(({ type }) => type === account.type).length > 1;
      return isAmbiguous ? `${typeName} ··${account.accountNo.slice(-ACCOUNT_SUFFIX_LENGTH)}` : typeName;
    },
  };
}

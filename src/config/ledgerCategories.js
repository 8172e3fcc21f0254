/** The icon of each category, by entry kind. Stored entries refer to these keys. The first is the default. */
export const LEDGER_CATEGORY_ICONS = {
  income: {
    salary: 'cash-multiple',
    bonus: 'gift-outline',
    investment: 'chart-line',
    otherIncome: 'cash-plus',
  },
  expense: {
    food: 'silverware-fork-knife',
    housing: 'home-outline',
    transport: 'bus',
    bills: 'receipt-text-outline',
    shopping: 'shopping-outline',
    family: 'account-heart-outline',
    health: 'heart-pulse',
    leisure: 'beach',
    otherExpense: 'cash-minus',
  },
  fundBalance: { fundBalance: 'wallet-outline' },
};

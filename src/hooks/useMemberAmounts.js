import { useSelector } from 'react-redux';

import { selectAreAmountsHidden } from '../store/settingsSlice';
import { formatAmount, formatUnits } from '../utils/formatNumbers';

const MASK = '••••••';

const VISIBLE_FORMATTERS = { areAmountsHidden: false, formatAmount, formatUnits };
const MASKING_FORMATTERS = {
  areAmountsHidden: true,
  formatAmount: () => `HK$${MASK}`,
  formatUnits: () => MASK,
};

/** Returns the formatters for a member's amounts and units, which mask them while amounts are hidden. */
export function useMemberAmounts() {
  return useSelector(selectAreAmountsHidden) ? MASKING_FORMATTERS : VISIBLE_FORMATTERS;
}

import { TONES } from '../../theme';
import { formatPercent, getChangeTone } from '../../utils/formatNumbers';
import { AppText } from '../AppText/AppText';

/** A gain or a loss with its sign and colour. `formatValue` is `formatPercent` or an amount formatter. */
export function ChangeText({ value, formatValue = formatPercent, ...textProps }) {
  return (
    <AppText color={TONES[getChangeTone(value)].color} {...textProps}>
      {formatValue(value, { isSigned: true })}
    </AppText>
  );
}

import { Icon } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';

const INDICATORS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank', size: 24 },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline', size: 24 },
  switch: { checked: 'toggle-switch', unchecked: 'toggle-switch-off-outline', size: 48 },
};

/** A ListRow that is one `radio`, `checkbox` or `switch` control, so its whole width is the touch target. */
export function OptionRow({ role = 'radio', isChecked, ...rowProps }) {
  const { checked, unchecked, size } = INDICATORS[role];
  const indicator = (
    <Icon name={isChecked ? checked : unchecked} color={isChecked ? 'navy' : 'outline'} size={size} />
  );
  return <ListRow role={role} aria-checked={isChecked} trailing={indicator} {...rowProps} />;
}

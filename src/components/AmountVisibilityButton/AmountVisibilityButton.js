import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { amountVisibilityToggled, selectAreAmountsHidden } from '../../store/settingsSlice';
import { IconButton } from '../IconButton/IconButton';

export function AmountVisibilityButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const areAmountsHidden = useSelector(selectAreAmountsHidden);
  return (
    <IconButton
      variant="header"
      icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
      label={t(areAmountsHidden ? 'account.showAmounts' : 'account.hideAmounts')}
      onPress={() => dispatch(amountVisibilityToggled())}
    />
  );
}

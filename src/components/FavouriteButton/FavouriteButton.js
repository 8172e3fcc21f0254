import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '..';
import { useLocale } from '../../hooks/useLocale';
import { usePlatform } from '../../hooks/usePlatform';
import { favouriteToggled, selectIsFavourite } from '../../store/favouritesSlice';

const STAR_COLORS = { plain: 'goldLine', header: 'gold' };

/** The star of `fund`. `variant` is `plain` or `header`. */
export function FavouriteButton({ fund, variant = 'plain' }) {
  const { t, localiseField } = useLocale();
  const { haptics } = usePlatform();
  const dispatch = useDispatch();
  const isFavourite = useSelector((state) => selectIsFavourite(state, fund.id));

  function toggleFavourite() {
    haptics.signalSelection();
    dispatch(favouriteToggled(fund.id));
  }

  return (
    <IconButton
      variant={variant}
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? STAR_COLORS[variant] : undefined}
      label={t(`funds.favourites.${isFavourite ? 'remove' : 'add'}`, {
        fundName: localiseField(fund, 'name'),
      })}
      onPress={toggleFavourite}
    />
  );
}

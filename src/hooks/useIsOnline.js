import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/networkSlice';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}

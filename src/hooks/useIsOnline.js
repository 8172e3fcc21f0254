import { useSelector } from 'react-redux';

import { selectIsOnline } from '../services/api';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}

import { useSelector } from 'react-redux';

import { useResource } from './useResource';
import { getAccount } from '../services/accountService';
import { selectIsMember } from '../store/sessionSlice';

/** Returns the `GET /account` resource. A guest gets no data and sends no request. */
export function useAccount() {
  const isMember = useSelector(selectIsMember);
  return useResource(getAccount, undefined, { skip: !isMember });
}

import { useDispatch, useSelector } from 'react-redux';

import { useResource } from './useResource';
import { getAccount } from '../services/accountService';
import { refetchTags } from '../services/api';
import { selectIsMember } from '../store/sessionSlice';

/** Returns the `GET /account` resource. A guest gets no data and sends no request. */
export function useAccount() {
  const isMember = useSelector(selectIsMember);
  const dispatch = useDispatch();
  const resource = useResource(getAccount, undefined, { skip: !isMember });
  // The chart and the pending switches are refetched too, so that they agree with the figures.
  return { ...resource, refetch: () => dispatch(refetchTags(['Account', 'Switches'])) };
}

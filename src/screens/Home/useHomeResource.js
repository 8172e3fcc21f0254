import { useDispatch } from 'react-redux';

import { useAccount } from '../../hooks/useAccount';
import { useFunds } from '../../hooks/useFunds';
import { combineResources } from '../../hooks/useResource';
import { refetchTags } from '../../services/api';

const HOME_TAGS = ['Account', 'Funds', 'News', 'Seminars'];

/** Returns a resource with the as-of time of Home's figures, whose `refetch` reloads every card. */
export function useHomeResource() {
  const dispatch = useDispatch();
  const account = useAccount();
  const funds = useFunds();
  return {
    ...(account.data ? combineResources(account, funds) : funds),
    refetch: () => dispatch(refetchTags(HOME_TAGS)),
  };
}

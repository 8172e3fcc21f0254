import { sort } from 'd3-array';
import { useSelector } from 'react-redux';

import { useResource } from './useResource';
import { getSeminar, getSeminarRegistrations, getSeminars } from '../services/seminarService';
import { selectIsMember, selectMemberId } from '../store/sessionSlice';

export function useUpcomingSeminars() {
  return useResource(getSeminars, undefined, { skip: !useSelector(selectIsMember) });
}

/** Returns the member's registrations and waiting-list entries: the stored ones once the session has expired. */
export function useSeminarRegistrations() {
  const isMember = useSelector(selectIsMember);
  const memberId = useSelector(selectMemberId);
  return useResource(getSeminarRegistrations, undefined, { skip: !memberId, isStoredOnly: !isMember });
}

/**
 * Returns the resource of one seminar. Its data comes from the newest response that has the seminar, so it shows
 * at once, offline and, for a registration, without a session. The upcoming list has no description or speaker.
 */
export function useSeminar(seminarId) {
  const detail = useResource(getSeminar, seminarId, { skip: !useSelector(selectIsMember) });
  const registrations = useSeminarRegistrations();
  const listedCopies = [registrations, useUpcomingSeminars()].map(({ data, asOf }) => ({
    data: data?.find(({ id }) => id === seminarId),
    asOf,
  }));
  const copies = sort(
    [detail, ...listedCopies].filter(({ data }) => data),
    ({ asOf }) => asOf,
  );
  if (copies.length === 0) return { ...detail, isLoading: detail.isLoading || registrations.isLoading };
  return { ...detail, data: Object.assign({}, ...copies.map(({ data }) => data)), asOf: copies.at(-1).asOf };
}

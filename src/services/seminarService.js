import { api } from './api';
import { isOutcomeUnknown } from './apiClient';
import { delayPastDoubleTap } from '../utils/doubleTap';

/** Registrations outlive the session, for use at the venue. */
export const REGISTRATIONS_CACHE_POLICY = { scope: 'member', isPinned: true };

const CHANGES = {
  register: { method: 'PUT', path: 'registration', isApplied: (seminar) => seminar.registered },
  unregister: { method: 'DELETE', path: 'registration', isApplied: (seminar) => !seminar.registered },
  joinWaitlist: {
    method: 'PUT',
    path: 'waitlist',
    isApplied: (seminar) => seminar.registered || seminar.waitlistPosition !== null,
  },
  leaveWaitlist: {
    method: 'DELETE',
    path: 'waitlist',
    isApplied: (seminar) => seminar.waitlistPosition === null,
  },
};

const getSeminarUrl = (seminarId) => `/seminars/${encodeURIComponent(seminarId)}`;

/** If a failure leaves the outcome unknown, the seminar's current state decides it. */
async function sendChange({ seminarId, action }, sendRequest) {
  const { method, path, isApplied } = CHANGES[action];
  const result = await sendRequest({ method, url: `${getSeminarUrl(seminarId)}/${path}` });
  if (!result.error || !isOutcomeUnknown(result.error)) return result;
  const reloadResult = await sendRequest({ url: getSeminarUrl(seminarId) });
  return reloadResult.data && isApplied(reloadResult.data) ? reloadResult : result;
}

export const { getSeminars, getSeminar, getSeminarRegistrations, changeRegistration } = api
  .enhanceEndpoints({ addTagTypes: ['Seminars'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getSeminars: build.query({
        query: () => ({ url: '/seminars' }),
        transformResponse: ({ items }) => items,
        providesTags: ['Seminars'],
        extraOptions: { offlineCache: { scope: 'account' } },
      }),

      getSeminar: build.query({
        query: (seminarId) => ({ url: getSeminarUrl(seminarId) }),
        providesTags: ['Seminars'],
        extraOptions: { offlineCache: { scope: 'account' } },
      }),

      getSeminarRegistrations: build.query({
        query: () => ({ url: '/seminar-registrations' }),
        transformResponse: ({ items }) => items,
        providesTags: ['Seminars'],
        extraOptions: { offlineCache: REGISTRATIONS_CACHE_POLICY },
      }),

      /** Takes `{ seminarId, action }`, where `action` is a key of CHANGES. A failure also refreshes the seminars. */
      changeRegistration: build.mutation({
        queryFn: (change, _queryApi, _extraOptions, sendRequest) =>
          delayPastDoubleTap(sendChange(change, sendRequest)),
        invalidatesTags: ['Seminars'],
      }),
    }),
  }).endpoints;

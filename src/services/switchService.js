import { api } from './api';

const getSwitchUrl = (switchRef) => `/switches/${encodeURIComponent(switchRef)}`;

// No endpoint has `offlineCache`: switch data is never written to storage.
export const { getSwitches, getPendingSwitches, getSwitch, previewSwitch, submitSwitch, cancelSwitch } = api
  .enhanceEndpoints({ addTagTypes: ['Switches'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getSwitches: build.infiniteQuery({
        query: ({ pageParam }) => ({ url: '/switches', params: { cursor: pageParam } }),
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
        providesTags: ['Switches'],
        keepUnusedDataFor: 0,
      }),

      getPendingSwitches: build.query({
        query: () => ({ url: '/switches', params: { pendingOnly: true } }),
        transformResponse: (response) => response.items,
        providesTags: ['Switches'],
        keepUnusedDataFor: 0,
      }),

      getSwitch: build.query({
        query: (switchRef) => ({ url: getSwitchUrl(switchRef) }),
        providesTags: ['Switches'],
        keepUnusedDataFor: 0,
      }),

      previewSwitch: build.query({
        query: (instruction) => ({ method: 'POST', url: '/switches/preview', data: instruction }),
        async onQueryStarted(_instruction, { dispatch, queryFulfilled }) {
          const { error } = await queryFulfilled.catch((rejection) => rejection);
          // The form checks the same rules, so a conflict means that its account or pending switches are stale.
          if (error?.status === 409) dispatch(api.util.invalidateTags(['Account', 'Switches']));
        },
        keepUnusedDataFor: 0,
      }),

      /** `getReauthentication` is a function, so that no action or state holds a code or a credential. */
      submitSwitch: build.mutation({
        query: ({ instruction, idempotencyKey, getReauthentication }) => ({
          method: 'POST',
          url: '/switches',
          headers: { 'Idempotency-Key': idempotencyKey },
          data: { ...instruction, reauthentication: getReauthentication() },
        }),
        invalidatesTags: ['Switches'],
      }),

      cancelSwitch: build.mutation({
        query: (switchRef) => ({ method: 'POST', url: `${getSwitchUrl(switchRef)}/cancel` }),
        invalidatesTags: ['Switches'],
      }),
    }),
  }).endpoints;

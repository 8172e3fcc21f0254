import { createAction } from '@reduxjs/toolkit';
import { createApi, defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';

/** The API answered 401 to the current access token. */
export const accessTokenRejected = createAction('session/accessTokenRejected');

async function sendBaseQuery(request, { dispatch, extra, getState, signal }, extraOptions) {
  const { apiClient, credentials } = extra;
  const accessToken = credentials.getAccessToken();
  const result = await apiClient.sendRequest({
    ...request,
    accessToken,
    language: getState().settings.language,
    signal,
  });
  // A response that outlives its session is neither shown nor stored.
  if (accessToken && accessToken !== credentials.getAccessToken()) return { error: { code: 'sessionEnded' } };
  if (accessToken && result.error?.status === 401) dispatch(accessTokenRejected());
  return { ...result, meta: { offlineCache: extraOptions?.offlineCache } };
}

/**
 * The one RTK Query API; each service module injects its endpoints. An endpoint's `query` returns an axios
 * request. `extraOptions.offlineCache`, `{ scope, isPinned? }`, stores its responses in the response cache.
 */
export const api = createApi({
  baseQuery: sendBaseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    getStoredResponse: build.query({
      queryFn: async (cacheKey, { extra }) => ({ data: await extra.responseCache.read(cacheKey) }),
      keepUnusedDataFor: 0,
    }),
  }),
});

/** Returns the key under which RTK Query, and therefore the response cache, keeps a response of `endpoint`. */
export function getCacheKey(endpoint, queryArgs) {
  return defaultSerializeQueryArgs({ endpointName: endpoint.name, queryArgs });
}

/** Refetches every subscribed query with one of `tags`, and resolves when the requests have ended. */
export const refetchTags = (tags) => async (dispatch) => {
  dispatch(api.util.invalidateTags(tags));
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
};

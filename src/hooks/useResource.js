import { useMemo } from 'react';

import { api, getCacheKey } from '../services/api';

/** Combines the result of an RTK Query hook with the response that an earlier request stored. */
function useStoredFallback(endpoint, queryArgs, query, { skip = false }) {
  const hasLiveData = query.currentData !== undefined;
  const cacheKey = getCacheKey(endpoint, queryArgs);
  const storedQuery = api.endpoints.getStoredResponse.useQuery(cacheKey, { skip: skip || hasLiveData });
  const response = hasLiveData
    ? { data: query.currentData, fetchedAt: query.fulfilledTimeStamp }
    : storedQuery.currentData;

  return {
    data: response?.data,
    asOf: response?.fetchedAt ? new Date(response.fetchedAt).toISOString() : null,
    error: query.error,
    isLoading: !response && (query.isFetching || storedQuery.isFetching),
    isFetching: query.isFetching,
    refetch: async () => (query.isUninitialized ? undefined : query.refetch()),
  };
}

/**
 * Subscribes to a query `endpoint` and returns `{ data, asOf, error, isLoading, isFetching, refetch }`.
 * Until a request succeeds, `data` is the stored response, so `data` and `error` can both be set.
 * `options.skip` loads nothing; `options.isStoredOnly` sends no request; `options.maxAgeSeconds` sends none on
 * mount if the last response is more recent than that.
 */
export function useResource(endpoint, queryArgs, options = {}) {
  const query = endpoint.useQuery(queryArgs, {
    skip: options.skip || options.isStoredOnly,
    refetchOnMountOrArgChange: options.maxAgeSeconds,
  });
  return useStoredFallback(endpoint, queryArgs, query, options);
}

/** As `useResource`, for an infinite query. `data` is the items of all loaded pages. */
export function usePagedResource(endpoint, queryArgs) {
  const query = endpoint.useInfiniteQuery(queryArgs);
  const resource = useStoredFallback(endpoint, queryArgs, query, {});
  const pages = resource.data?.pages;
  return {
    ...resource,
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    hasNextPage: query.hasNextPage,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
    },
  };
}

/** True if the API has no record with the ID of `resource`. It refuses a malformed ID as an invalid request. */
export function isNotFound(resource) {
  return ['notFound', 'invalidRequest'].includes(resource.error?.code);
}

/** Merges `resources` into one that has data when all of them do. Its `data` and `asOf` are the first one's. */
export function combineResources(...resources) {
  return {
    ...resources[0],
    data: resources.every((resource) => resource.data !== undefined) ? resources[0].data : undefined,
    error: resources.find((resource) => resource.error)?.error,
    isLoading: resources.some((resource) => resource.isLoading),
    isFetching: resources.some((resource) => resource.isFetching),
    refetch: () => Promise.all(resources.map((resource) => resource.refetch())),
  };
}

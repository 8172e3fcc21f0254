import { NEWS_CATEGORIES } from '@banyan/domain/newsCategories';

import { api, getCacheKey } from './api';

// `language` is an argument of each endpoint, so that the two languages have separate cache entries.
const getHeaders = (language) => ({ 'Accept-Language': language });

async function findListedItem(responseCache, { newsId, language }) {
  for (const category of [undefined, ...NEWS_CATEGORIES]) {
    const cacheKey = getCacheKey(getNews, { category, language });
    const response = await responseCache.read(cacheKey);
    const item = response?.data.pages.flatMap((page) => page.items).find(({ id }) => id === newsId);
    if (item) return { data: item, asOf: new Date(response.fetchedAt).toISOString() };
  }
  return null;
}

export const { getNews, getNewsItem, getListedNewsItem } = api
  .enhanceEndpoints({ addTagTypes: ['News'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getNews: build.infiniteQuery({
        query: ({ queryArg: { category, language }, pageParam }) => ({
          url: '/news',
          params: { page: pageParam, category },
          headers: getHeaders(language),
        }),
        infiniteQueryOptions: { initialPageParam: 1, getNextPageParam: (page) => page.nextPage },
        providesTags: ['News'],
        extraOptions: { offlineCache: { scope: 'public' } },
      }),

      getNewsItem: build.query({
        query: ({ newsId, language }) => ({
          url: `/news/${encodeURIComponent(newsId)}`,
          headers: getHeaders(language),
        }),
        providesTags: ['News'],
        extraOptions: { offlineCache: { scope: 'public' } },
      }),

      /** Resolves to `{ data, asOf }` for the item in a stored response of `getNews`, or to null. */
      getListedNewsItem: build.query({
        queryFn: async (queryArgs, { extra }) => ({
          data: await findListedItem(extra.responseCache, queryArgs),
        }),
        keepUnusedDataFor: 0,
      }),
    }),
  }).endpoints;

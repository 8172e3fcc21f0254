import { api } from './api';

const STATEMENT_PAGE_SIZE = 500;

export const { getAccount, getAccountHistory, getTransactions, getAllTransactions } = api
  .enhanceEndpoints({ addTagTypes: ['Account'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getAccount: build.query({
        query: () => ({ url: '/account' }),
        providesTags: ['Account'],
        extraOptions: { offlineCache: { scope: 'account', isPinned: true } },
      }),

      getAccountHistory: build.query({
        query: ({ accountNo, period }) => ({ url: '/account/history', params: { accountNo, period } }),
        providesTags: ['Account'],
        extraOptions: { offlineCache: { scope: 'account' } },
      }),

      getTransactions: build.infiniteQuery({
        query: ({ queryArg: { accountNo, kinds }, pageParam }) => ({
          url: '/account/transactions',
          params: { accountNo, kind: kinds?.join(','), cursor: pageParam },
        }),
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
        providesTags: ['Account'],
        extraOptions: { offlineCache: { scope: 'account' } },
      }),

      /** Resolves to the items of every page that matches `{ accountNo, startDate, endDate }`. */
      getAllTransactions: build.query({
        async queryFn(filters, _queryApi, _extraOptions, sendRequest) {
          const items = [];
          let cursor = null;
          do {
            const { data, error } = await sendRequest({
              url: '/account/transactions',
              params: { ...filters, cursor, limit: STATEMENT_PAGE_SIZE },
            });
            if (error) return { error };
            items.push(...data.items);
            cursor = data.nextCursor;
          } while (cursor);
          return { data: items };
        },
      }),
    }),
  }).endpoints;

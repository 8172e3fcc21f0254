import { api } from './api';

const getFundPath = (fundId) => `/funds/${encodeURIComponent(fundId)}`;

export const { getFunds, getFund, getFundPrices } = api
  .enhanceEndpoints({ addTagTypes: ['Funds'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getFunds: build.query({
        query: () => ({ url: '/funds' }),
        // A screen that accepts a recent list would otherwise inherit the error of a later request.
        forceRefetch: ({ endpointState }) => endpointState?.status === 'rejected',
        providesTags: ['Funds'],
        extraOptions: { offlineCache: { scope: 'public', isPinned: true } },
      }),

      getFund: build.query({
        query: (fundId) => ({ url: getFundPath(fundId) }),
        providesTags: ['Funds'],
        extraOptions: { offlineCache: { scope: 'public' } },
      }),

      getFundPrices: build.query({
        query: ({ fundId, range }) => ({ url: `${getFundPath(fundId)}/prices`, params: { range } }),
        providesTags: ['Funds'],
        extraOptions: { offlineCache: { scope: 'public' } },
      }),
    }),
  }).endpoints;

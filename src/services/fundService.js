import { api } from './api';

export const { getFunds } = api.enhanceEndpoints({ addTagTypes: ['Funds'] }).injectEndpoints({
  endpoints: (build) => ({
    getFunds: build.query({
      query: () => ({ url: '/funds' }),
      providesTags: ['Funds'],
      extraOptions: { offlineCache: { scope: 'public', isPinned: true } },
    }),
  }),
}).endpoints;

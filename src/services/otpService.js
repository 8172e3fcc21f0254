import { api } from './api';

export const { sendOtp } = api.injectEndpoints({
  endpoints: (build) => ({
    sendOtp: build.mutation({
      query: (purpose) => ({ method: 'POST', url: '/auth/otp', data: { purpose } }),
    }),
  }),
}).endpoints;

import { api } from './api';
import { syncDevice } from '../store/pushRegistration';

/** Returns a `queryFn` for `buildRequest` that registers the device and retries if the server does not know it. */
const createDeviceQuery =
  (buildRequest) =>
  async (queryArgs, { dispatch }, _extraOptions, sendBaseQuery) => {
    const result = await sendBaseQuery(buildRequest(queryArgs));
    if (result.error?.code !== 'deviceNotRegistered') return result;
    const { error } = await dispatch(syncDevice());
    return error ? { error } : sendBaseQuery(buildRequest(queryArgs));
  };

export const { getAlerts, saveAlert, deleteAlert } = api
  .enhanceEndpoints({ addTagTypes: ['Alerts'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getAlerts: build.query({
        queryFn: createDeviceQuery(() => ({ url: '/alerts' })),
        providesTags: ['Alerts'],
        extraOptions: { offlineCache: { scope: 'public', isPinned: true } },
      }),
      saveAlert: build.mutation({
        queryFn: createDeviceQuery(({ id, fundId, condition, threshold, active }) => ({
          method: 'PUT',
          url: `/alerts/${id}`,
          data: { fundId, condition, threshold, active },
        })),
        invalidatesTags: ['Alerts'],
      }),
      deleteAlert: build.mutation({
        queryFn: createDeviceQuery((alertId) => ({ method: 'DELETE', url: `/alerts/${alertId}` })),
        invalidatesTags: ['Alerts'],
      }),
    }),
  }).endpoints;

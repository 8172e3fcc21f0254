import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '../config/api';

/** Reduces an axios error to `{ code, status?, reason? }`. `reason` is the API's text for the user. */
function describeRequestError({ response, code }) {
  if (!response) return { code: ['ECONNABORTED', 'ETIMEDOUT'].includes(code) ? 'timeout' : 'unreachable' };
  return {
    status: response.status,
    code: response.data?.code ?? 'unreachable',
    reason: response.data?.reason,
  };
}

/** Whether a request that failed with `error` may nevertheless have been applied. */
export function isOutcomeUnknown({ code, status }) {
  return code === 'timeout' || code === 'unreachable' || status >= 500;
}

export function createApiClient({ apiUrl, credentials }) {
  const httpClient = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  return {
    /** Sends an axios request with the device's and the session's tokens. Resolves to `{ data }` or `{ error }`. */
    async sendRequest({ language, accessToken = credentials.getAccessToken(), headers, ...request }) {
      // An unreadable secure store must not block public data.
      const deviceToken = await credentials.getDeviceToken().catch(() => undefined);
      try {
        const response = await httpClient.request({
          ...request,
          headers: {
            'Accept-Language': language,
            'X-Device-Token': deviceToken,
            Authorization: accessToken ? `Bearer ${accessToken}` : undefined,
            ...headers,
          },
        });
        if (response.status === 204) return { data: null };
        // A Wi-Fi sign-in portal answers with status 200 and HTML.
        return typeof response.data === 'object'
          ? { data: response.data }
          : { error: { code: 'unreachable' } };
      } catch (error) {
        return { error: describeRequestError(error) };
      }
    },
  };
}

import axios, { AxiosError } from 'axios';

/**
 * Answers the requests of API clients created after this call. `handlers` maps `'GET /path'` to a function from
 * the axios request to `{ status?, data }`; any other request fails as if offline. Returns the list of requests.
 */
export function mockHttp(handlers) {
  const requests = [];
  axios.defaults.adapter = async (request) => {
    requests.push(request);
    const handler = handlers[`${request.method.toUpperCase()} ${request.url}`];
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    const response = { status: 200, ...(await handler(request)) };
    if (response.status >= 400) throw new AxiosError('Request failed', undefined, request, null, response);
    return response;
  };
  return requests;
}

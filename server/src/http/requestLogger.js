import { pinoHttp } from 'pino-http';

import { LOG_SERIALISERS } from '../logger.js';

// The route pattern replaces the URL, whose path and query can hold account numbers and tokens.
const addRoute = (request, entry) => ({ route: request.route?.path, ...entry });

/** Logs each request's method, route pattern, status and duration, and no header, address or body. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      ...LOG_SERIALISERS,
      req: ({ id, method }) => ({ id, method }),
      res: ({ statusCode }) => ({ statusCode }),
    },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (request, _response, entry) => addRoute(request, entry),
    customErrorObject: (request, _response, _error, entry) => addRoute(request, entry),
  });
}

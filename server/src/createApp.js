import cors from 'cors';
import express from 'express';
import helmet from 'helmet';

import { createAccountRouter } from './accounts/routes.js';
import { createAlertRouter } from './alerts/routes.js';
import { createHostedPageRouter } from './auth/hostedPageRoutes.js';
import { createAuthRouter } from './auth/routes.js';
import { readDataVersion } from './database/versionedCache.js';
import { createDocumentRouter } from './documents/routes.js';
import { createFundRouter } from './funds/routes.js';
import { ApiError } from './http/ApiError.js';
import { createApiValidator } from './http/apiValidator.js';
import { handleError } from './http/handleError.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createLogger } from './logger.js';
import { createNewsRouter } from './news/routes.js';
import { createNotificationRouter } from './notifications/routes.js';
import { createSeminarRouter } from './seminars/routes.js';
import { createSwitchRouter } from './switches/routes.js';

const MAX_BODY_SIZE = '32kb';
const CORS_MAX_AGE_SECONDS = 7200;

// Router factories, by the prefix of all their paths.
const CONTENT_ROUTERS = { '/auth': createHostedPageRouter, '/documents': createDocumentRouter };
const API_ROUTERS = {
  '/funds': createFundRouter,
  '/account': createAccountRouter,
  '/seminar': createSeminarRouter,
  '/devices': createNotificationRouter,
  '/news': createNewsRouter,
  '/auth': createAuthRouter,
  '/switches': createSwitchRouter,
  '/alerts': createAlertRouter,
};

/** Passes a request to one router only, as each router without a match costs it a turn of the event loop. */
function createPrefixRouter(factoriesByPrefix, context) {
  const entries = Object.entries(factoriesByPrefix).map(([prefix, createRouter]) => ({
    prefix,
    router: createRouter(context),
  }));
  return (request, response, next) => {
    const { path } = request;
    const entry = entries.find(({ prefix }) => path.startsWith(prefix));
    return entry ? entry.router(request, response, next) : next();
  };
}

/**
 * Builds the Express app from `{ config, pool, clock, smsSender, emailSender, logger? }`.
 * `validateResponses` also checks each JSON response against openapi.yaml.
 */
export function createApp({ validateResponses = false, ...dependencies }) {
  const { config, pool, logger = createLogger(config) } = dependencies;
  const context = { ...dependencies, logger };
  const app = express();

  app.set('trust proxy', config.trustProxy);
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(cors({ origin: config.corsOrigins, maxAge: CORS_MAX_AGE_SECONDS }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  // These routers serve HTML forms and files, so they precede the JSON validator.
  app.use(createPrefixRouter(CONTENT_ROUTERS, context));

  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(createApiValidator({ validateResponses }));
  app.get('/health', async (_request, response) => {
    await readDataVersion(pool, 'funds');
    response.json({ status: 'ok' });
  });
  app.use(createPrefixRouter(API_ROUTERS, context));
  app.use((_request, _response, next) => next(new ApiError('notFound')));
  app.use(handleError);
  return app;
}

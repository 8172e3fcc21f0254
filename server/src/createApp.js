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

const API_ROUTER_FACTORIES = [
  createFundRouter,
  createAccountRouter,
  createSeminarRouter,
  createNotificationRouter,
  createNewsRouter,
  createAuthRouter,
  createSwitchRouter,
  createAlertRouter,
];

/**
 * Builds the Express app from `{ config, pool, clock, smsSender, emailSender, logger? }`.
 * `validateResponses` also checks each JSON response against openapi.yaml.
 */
export function createApp({ validateResponses = false, ...dependencies }) {
  const { config, pool, logger = createLogger(config) } = dependencies;
  const context = { ...dependencies, logger };
  const app = express();

  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(cors({ origin: config.corsOrigins, maxAge: CORS_MAX_AGE_SECONDS }));
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  // These routers serve HTML forms and files, so they precede the JSON validator.
  app.use(createHostedPageRouter(context));
  app.use(createDocumentRouter(context));

  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(createApiValidator({ validateResponses }));
  app.get('/health', async (_request, response) => {
    await readDataVersion(pool, 'funds');
    response.json({ status: 'ok' });
  });
  app.use(API_ROUTER_FACTORIES.map((createRouter) => createRouter(context)));
  app.use((_request, _response, next) => next(new ApiError('notFound')));
  app.use(handleError);
  return app;
}

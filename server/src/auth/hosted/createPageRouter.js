import path from 'node:path';

import { Eta } from 'eta';
import express from 'express';
import helmet from 'helmet';

import { PAGE_TEXT } from './pageText.js';
import { getPageLanguage } from './parameters.js';
import { convertToApiError } from '../../http/handleError.js';

const MAX_FORM_SIZE = '16kb';

const eta = new Eta({ views: path.join(import.meta.dirname, 'views'), cache: true });

function getCspSource(redirectUri) {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

function createSecurityHeaders({ authRedirectUris }) {
  return helmet({
    // A client that opens the page in a popup needs `window.opener` to receive the result.
    crossOriginOpenerPolicy: { policy: 'unsafe-none' },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'none'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        // Browsers also apply form-action to the redirect that answers a form.
        formAction: ["'self'", ...authRedirectUris.map(getCspSource)],
      },
    },
  });
}

function renderPage(request, response) {
  const language = getPageLanguage(request);
  const { view } = response.locals;
  response.send(eta.render(view.template, { ...view, language, text: PAGE_TEXT[language] }));
}

function describeError(apiError, language) {
  if (apiError.code !== 'tooManyRequests') return apiError.getReason(language);
  return PAGE_TEXT[language].formatRetryDelay(Math.ceil(apiError.headers['Retry-After'] / 60));
}

function renderError(error, request, response, _next) {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) response.err = error.cause ?? error;
  const { view } = response.locals;
  // A form that asks for a correction is an ordinary step of the flow.
  const isCorrection = view && apiError.status < 429;
  response.status(isCorrection ? 200 : apiError.status).set(apiError.headers);
  response.locals.view = {
    template: 'error',
    ...(apiError.code === 'otpAttemptsExceeded' ? view.restartView : view),
    error: { code: apiError.code, reason: describeError(apiError, getPageLanguage(request)) },
  };
  renderPage(request, response);
}

/**
 * Builds a router from `[method, path, handler]` entries. `handler(context, request, response)` redirects, or
 * sets `response.locals.view` to `{ template, ...data }`. What it throws is shown on the view that it last
 * set, or on the error page. A view with a code field has a `restartView`, shown after too many wrong codes.
 * All pages are siblings and link by relative URL, so PUBLIC_URL can have a path.
 */
export function createPageRouter(context, routes) {
  const router = express.Router({ strict: true });
  const middleware = [createSecurityHeaders(context.config), express.urlencoded({ limit: MAX_FORM_SIZE })];
  for (const [method, routePath, handler] of routes) {
    const handleRequest = async (request, response) => {
      await handler(context, request, response);
      if (!response.headersSent) renderPage(request, response);
    };
    router[method](routePath, middleware, handleRequest, renderError);
  }
  return router;
}

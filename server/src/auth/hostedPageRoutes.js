import path from 'node:path';

import express from 'express';

import { createPasswordResetRouter } from './hosted/passwordResetRoutes.js';
import { createSignInRouter } from './hosted/signInRoutes.js';

const ASSET_DIRECTORY = path.join(import.meta.dirname, 'hosted/assets');

/** Serves the HTML pages that the app opens in the system browser, and their assets. */
export function createHostedPageRouter(context) {
  const serveAssets = express.static(ASSET_DIRECTORY, {
    redirect: false,
    setHeaders: (response) => response.set('Cache-Control', 'public, max-age=3600'),
  });
  return express
    .Router()
    .use('/auth/assets', serveAssets)
    .use(createSignInRouter(context), createPasswordResetRouter(context));
}

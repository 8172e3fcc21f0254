import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { createExpoProcessOptions, EXPO_CLI_PATH } from '../../dev/expoCli.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../dev/dist');

/** Exports the browser preview and serves it. `REUSE_BUNDLE=1` serves the previous export. */
export async function startPreviewServer() {
  if (!process.env.REUSE_BUNDLE) {
    const exportArguments = ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
    await promisify(execFile)(
      process.execPath,
      [EXPO_CLI_PATH, ...exportArguments],
      createExpoProcessOptions(),
    );
  }
  const httpServer = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return { url: `http://127.0.0.1:${httpServer.address().port}`, close: () => httpServer.close() };
}

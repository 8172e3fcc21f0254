import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';

import closeWithGrace from 'close-with-grace';

import { createExpoProcessOptions, EXPO_CLI_PATH } from './expoCli.js';
import { TEST_LOGINS, TEST_PASSWORD } from './seed/testLogins.js';
import { createDevContext, DEV_PORTS, DEV_URLS } from './server/devContext.js';
import { createInbox } from './server/inbox.js';
import { prepareDatabase } from './server/prepareDatabase.js';
import { attachApi } from '../server/src/attachApi.js';
import { createHttpServer } from '../server/src/http/httpServer.js';

function printInstructions() {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ username, description }) => `    ${username.padEnd(12)} ${description}`,
  );
  console.log(`
Banyan MPF is running.

  App      ${DEV_URLS.preview}  (the first load builds the bundle)
  API      ${DEV_URLS.api}
  Inbox    ${DEV_URLS.inbox}  (text messages and emails)

  Open the app, choose "Member sign-in" and use the password ${TEST_PASSWORD} with a username:

${loginLines.join('\n')}

  The one-time code appears in this terminal and in the inbox.
  "npm run dev:registry" completes submitted fund switches. Ctrl+C stops everything.
`);
}

const context = createDevContext();
await prepareDatabase(context).catch((error) => {
  console.error(error.message);
  process.exit(1);
});

const { smsSender, emailSender, app: inboxApp } = createInbox();
const apiServer = createHttpServer();
const api = await attachApi(apiServer, { ...context, smsSender, emailSender });
await once(apiServer.listen(DEV_PORTS.api, context.config.host), 'listening');
await once(createServer(inboxApp).listen(DEV_PORTS.inbox, '127.0.0.1'), 'listening');

const bundler = spawn(
  process.execPath,
  [EXPO_CLI_PATH, 'start', '--localhost', '--port', DEV_PORTS.preview],
  {
    ...createExpoProcessOptions({ EXPO_PUBLIC_API_URL: DEV_URLS.api }),
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
const shutdown = closeWithGrace({ delay: 3000, logger: false }, async ({ err }) => {
  if (err) console.error(err);
  bundler.kill();
  await api.close();
});
bundler.on('exit', () => shutdown.close());
printInstructions();

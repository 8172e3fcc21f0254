import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createSmsSender } from './smsSender.js';
import { startSmsGateway } from '../../testing/localGateways.js';

const MESSAGE = { to: '+85255550000', text: '榕樹強積金 123456' };

async function startGateway(testContext, respond) {
  const gateway = await startSmsGateway(respond);
  testContext.after(gateway.close);
  return { ...gateway, config: { smsGatewayUrl: gateway.url, smsGatewayToken: 'secret' } };
}

test('posts the message as JSON with the Bearer token', async (testContext) => {
  const { config, messages } = await startGateway(testContext);
  await createSmsSender(config).send(MESSAGE);
  assert.deepEqual(messages, [{ ...MESSAGE, authorization: 'Bearer secret' }]);
});

for (const status of [307, 401, 500]) {
  test(`rejects with only the status after a ${status}`, async (testContext) => {
    const { config, messages } = await startGateway(testContext, (response) =>
      response.writeHead(status, { Location: '/other' }).end(MESSAGE.to),
    );
    await assert.rejects(createSmsSender(config).send(MESSAGE), {
      message: `SMS gateway responded with status ${status}`,
    });
    assert.equal(messages.length, 1);
  });
}

test('rejects when the gateway does not respond', async (testContext) => {
  const { config } = await startGateway(testContext, () => {});
  await assert.rejects(createSmsSender(config, 200).send(MESSAGE), {
    message: 'SMS gateway request failed with TimeoutError',
  });
});

test('omits a malformed token from the error', async (testContext) => {
  const { config } = await startGateway(testContext);
  await assert.rejects(createSmsSender({ ...config, smsGatewayToken: 'secret\nvalue' }).send(MESSAGE), {
    message: 'SMS gateway request failed with TypeError',
  });
});

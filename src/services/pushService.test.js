import { createServices } from './createServices';
import { createPushService } from './pushService';
import { mockHttp } from '../testing/mockHttp';
import { createTestPlatform } from '../testing/testPlatform';

const PAGE_SIZE = 2;

let handlers;
let outbox;
let sockets;
let platform;
let pushService;
let handleMessage;
let prepareDevice;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn(() => this.onclose());

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  global.WebSocket = FakeWebSocket;
  sockets = [];
  outbox = [];
  handlers = {
    'GET /devices/messages': () => ({
      data: { items: outbox.slice(0, PAGE_SIZE).map((id) => ({ id })), hasMore: outbox.length > PAGE_SIZE },
    }),
    'POST /devices/messages/acknowledgements': ({ data }) => {
      outbox = outbox.filter((id) => !JSON.parse(data).messageIds.includes(id));
      return { status: 204 };
    },
  };
  mockHttp(handlers);
  platform = createTestPlatform();
  pushService = createPushService(createServices(platform));
  handleMessage = jest.fn(async () => {});
  prepareDevice = jest.fn(async () => ({}));
});

afterEach(() => jest.clearAllTimers());

const listHandledIds = () => handleMessage.mock.calls.map(([message]) => message.id);

async function subscribeToMessages() {
  const unsubscribe = pushService.onMessage(handleMessage, { prepareDevice });
  await jest.advanceTimersByTimeAsync(0);
  return unsubscribe;
}

test('every page is handled in order and acknowledged, also by concurrent reads', async () => {
  outbox = ['1', '2', '3', '4', '5'];
  await Promise.all([pushService.readMessages(handleMessage), pushService.readMessages(handleMessage)]);
  expect(listHandledIds()).toEqual(['1', '2', '3', '4', '5']);
  expect(outbox).toEqual([]);
});

test('a message whose handler rejects stays in the outbox', async () => {
  const error = new Error('handleMessage failed');
  outbox = ['1'];
  handleMessage.mockRejectedValueOnce(error);
  expect(await pushService.readMessages(handleMessage)).toEqual({ error });
  expect(outbox).toEqual(['1']);
});

test('the socket authenticates with the device token, and a signal causes a read', async () => {
  await subscribeToMessages();
  const [socket] = sockets;
  socket.onopen();
  expect(socket.url).toBe('wss://api.banyan.example/devices/signals');
  expect(JSON.parse(socket.send.mock.lastCall)).toEqual({
    deviceToken: platform.secureStore.items.get('deviceToken'),
  });

  outbox = ['1'];
  await socket.onmessage();
  expect(listHandledIds()).toEqual(['1']);
});

test('reconnection backs off to a limit, reads on each attempt, and resets after a signal', async () => {
  async function measureReconnectDelay() {
    const closedAt = Date.now();
    sockets.at(-1).onclose();
    await jest.runOnlyPendingTimersAsync();
    return Date.now() - closedAt;
  }

  await subscribeToMessages();
  outbox = ['1'];
  for (const expectedDelayMs of [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    expect(await measureReconnectDelay()).toBe(expectedDelayMs);
  }
  expect(sockets).toHaveLength(9);
  expect(listHandledIds()).toEqual(['1']);

  await sockets.at(-1).onmessage();
  expect(await measureReconnectDelay()).toBe(500);
});

test('a read that fails after a signal is retried', async () => {
  await subscribeToMessages();
  outbox = ['1'];
  jest.spyOn(handlers, 'GET /devices/messages').mockReturnValueOnce({ status: 503 });
  await sockets[0].onmessage();
  expect(listHandledIds()).toEqual([]);
  await jest.runOnlyPendingTimersAsync();
  expect(listHandledIds()).toEqual(['1']);
});

test('nothing is read until the device is prepared', async () => {
  outbox = ['1'];
  prepareDevice.mockResolvedValueOnce({ error: { code: 'unreachable' } });
  await subscribeToMessages();
  expect([listHandledIds(), sockets]).toEqual([[], []]);
  await jest.runOnlyPendingTimersAsync();
  expect(listHandledIds()).toEqual(['1']);
});

test('unsubscribing, during or after connection, leaves no socket and no timer', async () => {
  pushService.onMessage(handleMessage, { prepareDevice })();
  const unsubscribe = await subscribeToMessages();
  unsubscribe();
  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

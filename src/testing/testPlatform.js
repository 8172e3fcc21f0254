import { randomBytes, randomUUID } from 'node:crypto';

function createMemoryStorage(items) {
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: jest.fn(async (key) => void items.delete(key)),
    getAllKeys: jest.fn(async () => [...items.keys()]),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, items.get(key) ?? null])),
    multiSet: jest.fn(async (entries) => entries.forEach(([key, value]) => items.set(key, value))),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => items.delete(key))),
  };
}

/** Returns an adapter each of whose methods is a mock that resolves to undefined. */
function createMockAdapter() {
  return new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn(async () => {})) });
}

const fakeCrypto = {
  generateUuid: () => randomUUID(),
  generateSecret: () => randomBytes(32).toString('hex'),
  encryptText: async (plaintext, secret) => Buffer.from(secret + plaintext).toString('base64'),
  async decryptText(encryptedText, secret) {
    const text = Buffer.from(encryptedText, 'base64').toString();
    if (!text.startsWith(secret)) throw new Error('secret does not match encryptedText');
    return text.slice(secret.length);
  },
};

/** Returns in-memory device adapters. With `previousPlatform` they start from its stored data, as after a restart. */
export function createTestPlatform({ previousPlatform, ...overrides } = {}) {
  return {
    apiUrl: 'https://api.banyan.example',
    storage: createMemoryStorage(new Map(previousPlatform?.storage.items)),
    secureStore: createMemoryStorage(new Map(previousPlatform?.secureStore.items)),
    crypto: fakeCrypto,
    locale: { getLanguageTag: () => 'en-HK' },
    network: { checkIsOnline: async () => true, addListener: () => () => {} },
    authSession: createMockAdapter(),
    backgroundTask: createMockAdapter(),
    biometrics: createMockAdapter(),
    documentExport: createMockAdapter(),
    haptics: createMockAdapter(),
    linking: createMockAdapter(),
    notifications: createMockAdapter(),
    savedFiles: createMockAdapter(),
    ...overrides,
  };
}

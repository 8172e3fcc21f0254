import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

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

/** Returns an adapter each of whose methods is, unless in `overrides`, a mock that resolves to undefined. */
function createMockAdapter(overrides = {}) {
  return new Proxy(overrides, { get: (methods, name) => (methods[name] ??= jest.fn(async () => {})) });
}

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Has the format of src/platform/crypto.js: the AES-GCM nonce, ciphertext and tag in Base64. */
const nodeCrypto = {
  generateUuid: () => randomUUID(),
  generateSecret: () => randomBytes(32).toString('hex'),
  async encryptText(plaintext, secret) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(secret, 'hex'), nonce);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]).toString(
      'base64',
    );
  },
  async decryptText(encryptedText, secret) {
    const bytes = Buffer.from(encryptedText, 'base64');
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(secret, 'hex'), nonce);
    decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
    const ciphertext = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  },
};

/** Returns in-memory device adapters. With `previousPlatform` they start from its stored data, as after a restart. */
export function createTestPlatform({ previousPlatform, ...overrides } = {}) {
  return {
    apiUrl: 'https://api.banyan.example',
    storage: createMemoryStorage(new Map(previousPlatform?.storage.items)),
    secureStore: createMemoryStorage(new Map(previousPlatform?.secureStore.items)),
    crypto: nodeCrypto,
    locale: { getLanguageTag: () => 'en-HK' },
    network: { checkIsOnline: async () => true, addListener: () => () => {} },
    authSession: createMockAdapter(),
    backgroundTask: createMockAdapter(),
    biometrics: createMockAdapter(),
    documentExport: createMockAdapter(),
    haptics: createMockAdapter(),
    linking: createMockAdapter(),
    notifications: createMockAdapter({ listScheduled: jest.fn(async () => []) }),
    savedFiles: createMockAdapter(),
    ...overrides,
  };
}

import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

const SECRET_BYTE_COUNT = 32;

export const crypto = {
  generateUuid: () => randomUUID(),

  /** Returns 256 random bits in hexadecimal, usable as a token or as an AES key. */
  generateSecret() {
    const bytes = getRandomValues(new Uint8Array(SECRET_BYTE_COUNT));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },

  /** Encrypts `plaintext` with AES-GCM. Resolves to the nonce, ciphertext and tag in Base64. */
  async encryptText(plaintext, secret) {
    const key = await AESEncryptionKey.import(secret, 'hex');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
    return sealedData.combined('base64');
  },

  async decryptText(encryptedText, secret) {
    const key = await AESEncryptionKey.import(secret, 'hex');
    // On Android, `fromCombined` accepts bytes only.
    const bytes = Uint8Array.from(atob(encryptedText), (character) => character.charCodeAt(0));
    return new TextDecoder().decode(await aesDecryptAsync(AESSealedData.fromCombined(bytes), key));
  },
};

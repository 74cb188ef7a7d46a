const { Buffer } = require('node:buffer');
const { createCipheriv, createDecipheriv, randomBytes } = require('node:crypto');

// The AES functions of expo-crypto on Node's AES-GCM. The package's own mock encrypts nothing.
// Sealed data is the nonce, the ciphertext and the tag, as in its Swift and Kotlin code.
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function createKey(bytes) {
  return { bytes, encoded: async (encoding) => bytes.toString(encoding) };
}

module.exports = {
  AESEncryptionKey: {
    generate: async () => createKey(randomBytes(32)),
    import: async (text, encoding) => createKey(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: (base64) => Buffer.from(base64, 'base64') },

  async aesEncryptAsync(plaintext, key, { additionalData }) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce).setAAD(additionalData);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return { combined: async (encoding) => Buffer.concat(parts).toString(encoding) };
  },

  async aesDecryptAsync(sealedData, key, { additionalData }) {
    const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealedData.subarray(0, NONCE_BYTES))
      .setAAD(additionalData)
      .setAuthTag(sealedData.subarray(-TAG_BYTES));
    const ciphertext = sealedData.subarray(NONCE_BYTES, -TAG_BYTES);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};

/** The parts of expo-crypto that the app uses, on Node's AES-GCM. */
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

export class AESEncryptionKey {
  constructor(readonly content: Buffer) {}

  static async generate() {
    return new AESEncryptionKey(randomBytes(KEY_LENGTH));
  }

  static async import(text: string, encoding: 'hex' | 'base64') {
    return new AESEncryptionKey(Buffer.from(text, encoding));
  }

  async encoded(encoding: 'hex' | 'base64') {
    return this.content.toString(encoding);
  }
}

export class AESSealedData {
  constructor(readonly content: Buffer) {}

  static fromCombined(combined: Uint8Array | string) {
    if (typeof combined === 'string') throw new TypeError('combined must be bytes on Android');
    return new AESSealedData(Buffer.from(combined));
  }

  async combined(encoding: 'base64') {
    return this.content.toString(encoding);
  }
}

export async function aesEncryptAsync(plaintext: Uint8Array, key: AESEncryptionKey) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key.content, iv);
  const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
  return new AESSealedData(Buffer.concat(parts));
}

export async function aesDecryptAsync({ content }: AESSealedData, key: AESEncryptionKey) {
  const decipher = createDecipheriv(ALGORITHM, key.content, content.subarray(0, IV_LENGTH));
  decipher.setAuthTag(content.subarray(-TAG_LENGTH));
  const ciphertext = content.subarray(IV_LENGTH, -TAG_LENGTH);
  return Uint8Array.from(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}

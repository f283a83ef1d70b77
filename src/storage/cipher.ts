import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { blake2s } from '@noble/hashes/blake2.js';
// The trailing slash selects the npm package, which phones use, over Node's built-in module.
import { Buffer } from 'buffer/';

const SUBKEY_LENGTH = 32;

export interface Cipher {
  encrypt(plaintext: string): string;
  /** Throws when `ciphertext` is corrupt or was encrypted with another key. */
  decrypt(ciphertext: string): string;
  /** A keyed hash, so that storage keys reveal no record kind, date or id. */
  hashName(name: string): string;
}

/** Returns an encryption subkey and a hashing subkey, concatenated and base64-encoded. */
export function generateDataKey(): string {
  return Buffer.from(randomBytes(2 * SUBKEY_LENGTH)).toString('base64');
}

export function createCipher(dataKey: string): Cipher {
  const keyBytes = Uint8Array.from(Buffer.from(dataKey, 'base64'));
  const aead = managedNonce(xchacha20poly1305)(keyBytes.slice(0, SUBKEY_LENGTH));
  const hashOptions = { key: keyBytes.slice(SUBKEY_LENGTH), dkLen: 15 };
  return {
    encrypt: plaintext => Buffer.from(aead.encrypt(Buffer.from(plaintext))).toString('base64'),
    decrypt: ciphertext => Buffer.from(aead.decrypt(Buffer.from(ciphertext, 'base64'))).toString(),
    hashName: name => Buffer.from(blake2s(Buffer.from(name), hashOptions)).toString('base64'),
  };
}

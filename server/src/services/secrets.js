import {createCipheriv, createDecipheriv, hash, hkdfSync, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

/** Tokens have 256 random bits, so they need neither a salt nor a slow hash. */
export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

export function deriveKey(encryptionKey, purpose) {
  return Buffer.from(hkdfSync('sha256', encryptionKey, '', purpose, 32));
}

/** Returns the IV, the ciphertext and the tag. The result decrypts only for the same `userId`. */
export function encryptSecret(key, {userId, secret}) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(userId));
  return Buffer.concat([iv, cipher.update(secret), cipher.final(), cipher.getAuthTag()]);
}

export function decryptSecret(key, {userId, encryptedSecret}) {
  const iv = encryptedSecret.subarray(0, IV_LENGTH);
  const ciphertext = encryptedSecret.subarray(IV_LENGTH, -TAG_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, key, iv, {authTagLength: TAG_LENGTH})
    .setAAD(Buffer.from(userId))
    .setAuthTag(encryptedSecret.subarray(-TAG_LENGTH));
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

import { createHash, randomBytes } from 'node:crypto';

const SECRET_BYTE_COUNT = 32;

export function generateSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('hex');
}

/** A secret has 256 random bits, so its hash needs no salt and no work factor. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

import { compactDecrypt, CompactEncrypt } from 'jose';

/** Returns a JWE that is encrypted with AES-256-GCM. `key` has 32 bytes. */
export function encryptRefreshToken(refreshToken: string, key: Uint8Array): Promise<string> {
  return new CompactEncrypt(Buffer.from(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

export async function decryptRefreshToken(jwe: string, key: Uint8Array): Promise<string> {
  const { plaintext } = await compactDecrypt(jwe, key);
  return Buffer.from(plaintext).toString();
}

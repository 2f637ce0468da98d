import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';

import { PROVIDER_TIMEOUT_MS } from './oauthRequests';

const CLOCK_TOLERANCE_SECONDS = 60;

/** These errors describe the token. Any other means that the key set could not be read. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().optional(),
  nonce: z.string().optional(),
});

interface VerifierOptions {
  keySetUrl: string;
  issuer: string | string[];
  audience: string;
}

/** Returns a function that resolves to an identity token's claims, or to null if it is not valid. */
export function createTokenVerifier({
  keySetUrl,
  issuer,
  audience,
}: VerifierOptions): (identityToken: string) => Promise<z.infer<typeof claimsSchema> | null> {
  // jose caches the key set, and fetches it again for an unknown key id at most every 30 s.
  const keySet = createRemoteJWKSet(new URL(keySetUrl), { timeoutDuration: PROVIDER_TIMEOUT_MS });
  return async identityToken => {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        issuer,
        audience,
        algorithms: ['RS256'],
        requiredClaims: ['exp'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return claimsSchema.safeParse(payload).data ?? null;
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some(errorClass => error instanceof errorClass)) {
        return null;
      }
      throw error;
    }
  };
}

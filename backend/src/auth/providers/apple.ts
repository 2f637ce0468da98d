import { createHash, type KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';

import type { IdentityProvider } from '../identityProvider';
import { createTokenVerifier } from './identityTokens';
import { postForm, requestGrant, type ProviderEndpoints } from './oauthRequests';

const ISSUER = 'https://appleid.apple.com';

const APPLE_ENDPOINTS: ProviderEndpoints = {
  keySetUrl: `${ISSUER}/auth/keys`,
  tokenUrl: `${ISSUER}/auth/token`,
  revocationUrl: `${ISSUER}/auth/revoke`,
};

interface AppleClient {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** The token's claim is the SHA-256 hash of the nonce that the app generated. */
function isMatchingNonce(nonceClaim: string | undefined, nonce: string): boolean {
  return nonceClaim === createHash('sha256').update(nonce).digest('hex');
}

export function createAppleProvider(
  { bundleId, teamId, keyId, privateKey }: AppleClient,
  { keySetUrl, tokenUrl, revocationUrl } = APPLE_ENDPOINTS,
): IdentityProvider {
  const verifyToken = createTokenVerifier({ keySetUrl, issuer: ISSUER, audience: bundleId });

  async function createClientFields(): Promise<Record<string, string>> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: bundleId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    return { client_id: bundleId, client_secret: clientSecret };
  }

  return {
    async verifyCredential({ identityToken, nonce }) {
      const claims = await verifyToken(identityToken);
      if (claims === null || !nonce || !isMatchingNonce(claims.nonce, nonce)) {
        return null;
      }
      return { subject: claims.sub, email: claims.email ?? null };
    },
    async exchangeCode({ authorizationCode }) {
      return requestGrant(tokenUrl, authorizationCode, await createClientFields());
    },
    async revokeToken(refreshToken) {
      await postForm(revocationUrl, {
        ...(await createClientFields()),
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}

import type { IdentityProvider } from '../identityProvider';
import { createTokenVerifier } from './identityTokens';
import { postForm, requestGrant, type ProviderEndpoints } from './oauthRequests';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const ALREADY_REVOKED_ERROR_CODE = 'invalid_token';

const GOOGLE_ENDPOINTS: ProviderEndpoints = {
  keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  revocationUrl: 'https://oauth2.googleapis.com/revoke',
};

/** The OAuth client of type "Web application". */
interface GoogleClient {
  clientId: string;
  clientSecret: string;
}

export function createGoogleProvider(
  { clientId, clientSecret }: GoogleClient,
  { keySetUrl, tokenUrl, revocationUrl } = GOOGLE_ENDPOINTS,
): IdentityProvider {
  const verifyToken = createTokenVerifier({ keySetUrl, issuer: ISSUERS, audience: clientId });
  return {
    async verifyCredential({ identityToken }) {
      const claims = await verifyToken(identityToken);
      return claims && { subject: claims.sub, email: claims.email ?? null };
    },
    exchangeCode({ authorizationCode }) {
      const clientFields = { client_id: clientId, client_secret: clientSecret, redirect_uri: '' };
      return requestGrant(tokenUrl, authorizationCode, clientFields);
    },
    async revokeToken(refreshToken) {
      await postForm(revocationUrl, { token: refreshToken }, ALREADY_REVOKED_ERROR_CODE);
    },
  };
}

import type { Credential, IdentityProviderName } from '@duebell/core';

import type { ServiceContext } from '../context';
import { RequestError, UnauthorizedError } from '../errors';
import { consumeRateLimit, type RateLimit } from '../rateLimits/service';
import type { Identity } from './identityProvider';
import { encryptRefreshToken } from './refreshTokens';
import { hashSecret } from './secrets';

// Many users can share one address, so a valid token counts only against its own subject.
const ADDRESS_LIMIT: RateLimit = { name: 'refused_sign_in', requestCount: 30, windowSeconds: 60 };
const SUBJECT_LIMIT: RateLimit = { name: 'sign_in', requestCount: 30, windowSeconds: 60 };

/** Identifies a subject in the tables that must not hold the subject itself. */
export function hashSubject(provider: IdentityProviderName, subject: string): string {
  return hashSecret(`${provider}:${subject}`);
}

/** Turns a provider's failure into a 503, which the app tells apart from a refusal. */
async function awaitProvider<Result>(
  { log }: ServiceContext,
  provider: IdentityProviderName,
  providerCall: Promise<Result>,
): Promise<Result> {
  try {
    return await providerCall;
  } catch (error) {
    log.error({ err: error, provider }, 'identity provider request failed');
    throw new RequestError(503, 'provider_unavailable', `the request to ${provider} failed`);
  }
}

/** Returns the identity in `credential`, which `clientAddress` sent. Applies both rate limits. */
export async function authenticateCredential(
  context: ServiceContext,
  credential: Credential,
  clientAddress: string,
): Promise<Identity> {
  const { provider } = credential;
  const verification = context.identityProviders[provider].verifyCredential(credential);
  const identity = await awaitProvider(context, provider, verification);
  if (identity === null) {
    await consumeRateLimit(context, ADDRESS_LIMIT, hashSecret(clientAddress));
    throw new UnauthorizedError('identity_refused', `identityToken is not valid for ${provider}`);
  }
  await consumeRateLimit(context, SUBJECT_LIMIT, hashSubject(provider, identity.subject));
  return identity;
}

/** Returns the encrypted refresh token, or null if the provider issued none. */
export async function redeemAuthorizationCode(
  context: ServiceContext,
  credential: Credential,
  { subject }: Identity,
): Promise<string | null> {
  const { provider } = credential;
  const exchange = context.identityProviders[provider].exchangeCode(credential);
  const grant = await awaitProvider(context, provider, exchange);
  if (grant?.subject !== subject) {
    const message = 'authorizationCode is missing, used, expired or issued for another subject';
    throw new UnauthorizedError('identity_refused', message);
  }
  return grant.refreshToken && encryptRefreshToken(grant.refreshToken, context.refreshTokenKey);
}

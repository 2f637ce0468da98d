import { randomUUID } from 'node:crypto';

import { MINUTE_MS, type IdentityProviderName } from '@duebell/core';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createHttpClient, createUserClient } from '../../../../dev/testing/httpClient';
import { ProviderServer } from '../../../../dev/testing/ProviderServer';
import { listTablesContaining } from '../../../../dev/testing/searchDatabase';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { retryRevocations } from '../revocations';

const REFUSAL = { statusCode: 401, body: { code: 'identity_refused' } };
const OUTAGE = { statusCode: 503, body: { code: 'provider_unavailable' } };

const server = await setUpTestServer({ logLevel: 'silent' });
let provider: ProviderServer;

/** Gives each test of the current suite its own `provider`, so that no key set is cached. */
function setUpProvider(name: IdentityProviderName) {
  beforeEach(async () => {
    provider = new ProviderServer(name);
    server.context.identityProviders[name] = await provider.startServer();
    return () => provider.stopServer();
  });
}

function postSession(credential: object) {
  return createHttpClient(server).post('/auth/session', { ...credential, timezone: 'UTC' });
}

async function createAccount(subject = randomUUID()) {
  const client = await createUserClient(server, await provider.issueCredential(subject));
  return { ...client, subject };
}

function retryRevocationsLater() {
  server.clock.advanceBy(5 * MINUTE_MS);
  return retryRevocations(server.context);
}

describe.each(['apple', 'google'] as const)('sign-in with %s', name => {
  setUpProvider(name);

  it('creates the user of a valid credential', async () => {
    const credential = await provider.issueCredential(randomUUID(), { email: 'sam@example.com' });

    const response = await postSession(credential);

    expect(response.body.user.email).toBe('sam@example.com');
  });

  it('keeps two subjects with one email apart', async () => {
    const claims = { email: 'shared@example.com' };
    const first = await postSession(await provider.issueCredential(randomUUID(), claims));

    const second = await postSession(await provider.issueCredential(randomUUID(), claims));

    expect(second.body.user.id).not.toBe(first.body.user.id);
  });

  it.each([
    ['a wrong audience', { aud: 'app.other' }],
    ['a wrong issuer', { iss: 'https://issuer.example.com' }],
    ['a past expiry', { exp: Math.floor(Date.now() / 1000) - 120 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    const credential = await provider.issueCredential(randomUUID(), claims);

    expect(await postSession(credential)).toMatchObject(REFUSAL);
  });

  it('refuses an unsigned token', async () => {
    const credential = await provider.issueCredential();
    const identityToken = new UnsecuredJWT(decodeJwt(credential.identityToken)).encode();

    expect(await postSession({ ...credential, identityToken })).toMatchObject(REFUSAL);
  });

  it('refuses a token that another key signed', async () => {
    const credential = await provider.issueCredential();
    const identityToken = await new SignJWT(decodeJwt(credential.identityToken))
      .setProtectedHeader(decodeProtectedHeader(credential.identityToken))
      .sign((await generateKeyPair('RS256')).privateKey);

    expect(await postSession({ ...credential, identityToken })).toMatchObject(REFUSAL);
  });

  it('refuses a test login without calling the provider', async () => {
    await provider.stopServer();

    const response = await postSession({ provider: name, identityToken: 'test:alice' });

    expect(response).toMatchObject(REFUSAL);
  });

  it('accepts a token from a rotated key', async () => {
    await createAccount();
    provider.rotateKey();
    vi.setSystemTime(Date.now() + MINUTE_MS);
    onTestFinished(() => void vi.useRealTimers());

    const response = await postSession(await provider.issueCredential());

    expect(response.statusCode).toBe(200);
  });

  it('refuses a reused code', async () => {
    const { credential } = await createAccount();

    expect(await postSession(credential)).toMatchObject(REFUSAL);
  });

  it('refuses a credential without a code', async () => {
    const credential = { ...(await provider.issueCredential()), authorizationCode: undefined };

    expect(await postSession(credential)).toMatchObject(REFUSAL);
  });

  it("refuses another subject's code", async () => {
    const { authorizationCode } = await provider.issueCredential();
    const credential = { ...(await provider.issueCredential()), authorizationCode };

    expect(await postSession(credential)).toMatchObject(REFUSAL);
  });

  it.each(['/keys', '/token'] as const)('returns 503 while %s fails', async path => {
    provider.failingPaths.add(path);

    expect(await postSession(await provider.issueCredential())).toMatchObject(OUTAGE);
  });

  it('returns 503 while the provider is unreachable', async () => {
    await provider.stopServer();

    expect(await postSession(await provider.issueCredential())).toMatchObject(OUTAGE);
  });

  it('does not store the refresh token as plain text', async () => {
    const { subject } = await createAccount();

    const [refreshToken] = provider.refreshTokensBySubject.get(subject);

    expect(await listTablesContaining(server.context.pool, refreshToken)).toEqual([]);
  });
});

describe.each(['apple', 'google'] as const)('revocation with %s', name => {
  setUpProvider(name);

  it('removes the link when the account is deleted', async () => {
    const account = await createAccount();

    await account.delete('/account', await provider.issueCredential(account.subject));

    expect(provider.refreshTokensBySubject.has(account.subject)).toBe(false);
  });

  it('uses the stored refresh token when the code cannot be exchanged', async () => {
    const account = await createAccount();

    await account.delete('/account', account.credential);

    expect(provider.refreshTokensBySubject.has(account.subject)).toBe(false);
  });

  it('removes a link that the re-authentication created anew', async () => {
    const account = await createAccount();
    provider.refreshTokensBySubject.clear();

    await account.delete('/account', await provider.issueCredential(account.subject));

    expect(provider.refreshTokensBySubject.has(account.subject)).toBe(false);
  });

  it('returns 204 for a token that is already revoked', async () => {
    const account = await createAccount();
    provider.refreshTokensBySubject.clear();

    const response = await account.delete('/account', account.credential);

    expect(response.statusCode).toBe(204);
  });

  it('returns 202 while the revocation fails', async () => {
    const account = await createAccount();
    provider.failingPaths.add('/revoke');

    const response = await account.delete('/account', account.credential);

    expect(response.statusCode).toBe(202);
  });

  it('retries a failed revocation until it succeeds', async () => {
    const account = await createAccount();
    provider.failingPaths.add('/revoke');
    await account.delete('/account', account.credential);
    await retryRevocationsLater();
    provider.failingPaths.clear();

    await retryRevocationsLater();

    expect(provider.refreshTokensBySubject.has(account.subject)).toBe(false);
  });

  it('cancels a pending revocation when the subject signs in again', async () => {
    const account = await createAccount();
    provider.failingPaths.add('/revoke');
    await account.delete('/account', account.credential);
    provider.failingPaths.clear();

    await createAccount(account.subject);
    await retryRevocationsLater();

    expect(provider.refreshTokensBySubject.has(account.subject)).toBe(true);
  });
});

describe("Apple's nonce", () => {
  setUpProvider('apple');

  it.each([
    ['different', 'another-nonce'],
    ['missing', undefined],
  ])('is refused when %s', async (_description, nonce) => {
    const credential = { ...(await provider.issueCredential()), nonce };

    expect(await postSession(credential)).toMatchObject(REFUSAL);
  });
});

describe('Google', () => {
  setUpProvider('google');

  it('accepts the issuer without a scheme', async () => {
    const credential = await provider.issueCredential(randomUUID(), { iss: 'accounts.google.com' });

    expect((await postSession(credential)).statusCode).toBe(200);
  });

  it('keeps the stored refresh token when a second sign-in returns none', async () => {
    const { subject } = await createAccount();
    const account = await createAccount(subject);

    await account.delete('/account', await provider.issueCredential(subject));

    expect(provider.refreshTokensBySubject.has(subject)).toBe(false);
  });

  it('gives the refresh token of a cancelled revocation to the new account', async () => {
    const { subject, ...firstAccount } = await createAccount();
    provider.failingPaths.add('/revoke');
    await firstAccount.delete('/account', firstAccount.credential);
    provider.failingPaths.clear();
    const secondAccount = await createAccount(subject);

    await secondAccount.delete('/account', secondAccount.credential);

    expect(provider.refreshTokensBySubject.has(subject)).toBe(false);
  });
});

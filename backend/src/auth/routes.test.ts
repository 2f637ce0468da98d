import { randomUUID } from 'node:crypto';

import { DAY_MS, DEFAULT_SETTINGS } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { createHttpClient, createUserClient } from '../../../dev/testing/httpClient';
import { listTablesContaining } from '../../../dev/testing/searchDatabase';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const PROXY_ADDRESS = '192.0.2.1';

const server = await setUpTestServer({ trustProxy: [PROXY_ADDRESS] });

function injectSignIn(identityToken: string, remoteAddress: string, headers = {}) {
  const body = { provider: 'apple', identityToken, timezone: 'UTC' };
  return server.app.inject({ method: 'POST', url: '/auth/session', body, remoteAddress, headers });
}

function repeatRequest<Response>(requestCount: number, sendRequest: () => Promise<Response>) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

describe('POST /auth/session', () => {
  it('creates a user with the default settings on first sign-in', async () => {
    const fields = { displayName: 'Noor', timezone: 'Asia/Tokyo' };

    const { user } = await createUserClient(server, fields);

    expect(user).toMatchObject({ ...DEFAULT_SETTINGS, ...fields });
  });

  it('returns the unchanged user on a later sign-in', async () => {
    const { credential, user } = await createUserClient(server);

    const laterClient = await createUserClient(server, { ...credential, displayName: 'Other' });

    expect(laterClient.user).toEqual(user);
  });

  it('creates one user for concurrent first sign-ins', async () => {
    const identityToken = `test:${randomUUID()}`;

    const clients = await repeatRequest(5, () => createUserClient(server, { identityToken }));

    expect(new Set(clients.map(client => client.user.id)).size).toBe(1);
  });

  it('keeps the same subject of two providers apart', async () => {
    const { credential, user } = await createUserClient(server, { provider: 'apple' });

    const googleClient = await createUserClient(server, { ...credential, provider: 'google' });

    expect(googleClient.user.id).not.toBe(user.id);
  });

  it.each([
    ['truncates a long name', 'a'.repeat(200), 'a'.repeat(60)],
    ['counts an emoji as one character', '😀'.repeat(61), '😀'.repeat(60)],
    ['ignores a blank name', '  ', null],
    ['ignores a name with NUL', 'Sa\0m', null],
    ['accepts a missing name', undefined, null],
  ])('%s', async (_description, displayName, expectedName) => {
    const { user } = await createUserClient(server, { displayName });

    expect(user.displayName).toBe(expectedName);
  });

  it('accepts null in each optional field', async () => {
    const fields = { authorizationCode: null, nonce: null, displayName: null };

    const { user } = await createUserClient(server, fields);

    expect(user.displayName).toBeNull();
  });

  it('does not store the session token', async () => {
    const { sessionToken } = await createUserClient(server);

    expect(await listTablesContaining(server.context.pool, sessionToken)).toEqual([]);
  });
});

describe('the sign-in rate limits', () => {
  it('return 429 for the 31st refused attempt from one address', async () => {
    const responses = await repeatRequest(31, () => injectSignIn('invalid', '198.51.100.1'));

    const statusCodes = responses.map(response => response.statusCode).toSorted();
    expect(statusCodes).toEqual([...Array(30).fill(401), 429]);
  });

  it('return 429 for the 31st sign-in of one subject', async () => {
    const identityToken = `test:${randomUUID()}`;

    const responses = await repeatRequest(31, () => injectSignIn(identityToken, '198.51.100.2'));

    const statusCodes = responses.map(response => response.statusCode).toSorted();
    expect(statusCodes).toEqual([...Array(30).fill(200), 429]);
  });

  it('admit 100 users from one address', async () => {
    const responses = await repeatRequest(100, () =>
      injectSignIn(`test:${randomUUID()}`, '198.51.100.3'),
    );

    expect(responses.map(response => response.statusCode)).toEqual(Array(100).fill(200));
  });

  it('admit a valid token from an address that exceeded its limit', async () => {
    await repeatRequest(31, () => injectSignIn('invalid', '198.51.100.4'));

    const response = await injectSignIn(`test:${randomUUID()}`, '198.51.100.4');

    expect(response.statusCode).toBe(200);
  });

  it.each([
    ['count each client of a trusted proxy separately', PROXY_ADDRESS, 401],
    ['ignore X-Forwarded-For from any other address', '198.51.100.5', 429],
  ])('%s', async (_description, remoteAddress, expectedStatusCode) => {
    await repeatRequest(30, () =>
      injectSignIn('invalid', remoteAddress, { 'x-forwarded-for': '203.0.113.1' }),
    );

    const response = await injectSignIn('invalid', remoteAddress, {
      'x-forwarded-for': '203.0.113.2',
    });

    expect(response.statusCode).toBe(expectedStatusCode);
  });
});

describe('a session', () => {
  it.each([
    ['token_missing', undefined],
    ['session_unknown', 'unknown-token'],
  ])('is refused with %s for the bearer token %s', async (code, bearerToken) => {
    const response = await createHttpClient(server, bearerToken).get('/account');

    expect(response).toMatchObject({ statusCode: 401, body: { code } });
  });

  it('expires after 180 days without use', async () => {
    const client = await createUserClient(server);

    server.clock.advanceBy(181 * DAY_MS);

    expect(await client.get('/account')).toMatchObject({
      statusCode: 401,
      body: { code: 'session_expired' },
    });
  });

  it('is extended by each use', async () => {
    const client = await createUserClient(server);
    server.clock.advanceBy(179 * DAY_MS);
    await client.get('/account');

    server.clock.advanceBy(179 * DAY_MS);

    expect((await client.get('/account')).statusCode).toBe(200);
  });
});

describe('DELETE /auth/session', () => {
  it('ends the session', async () => {
    const client = await createUserClient(server);

    await client.delete('/auth/session');

    expect((await client.get('/account')).body.code).toBe('session_unknown');
  });

  it("keeps the user's other sessions", async () => {
    const phone = await createUserClient(server);
    const tablet = await createUserClient(server, phone.credential);

    await phone.delete('/auth/session');

    expect((await tablet.get('/account')).statusCode).toBe(200);
  });
});

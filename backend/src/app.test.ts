import { randomUUID } from 'node:crypto';

import { MAX_REQUEST_BYTE_COUNT } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { runDuringOutage } from '../../dev/testing/databaseFaults';
import { createHttpClient, createUserClient } from '../../dev/testing/httpClient';
import { setUpTestServer } from '../../dev/testing/setUpTestServer';

const server = await setUpTestServer({ logLevel: 'silent' });
const anonymousClient = createHttpClient(server);

describe('an error reply', () => {
  it('names each invalid field', async () => {
    const request = { provider: 'other', identityToken: 'test:sam', timezone: 'Mars/Base' };

    expect(await anonymousClient.post('/auth/session', request)).toMatchObject({
      statusCode: 400,
      body: {
        code: 'invalid_request',
        message: expect.stringMatching(/^provider: .+; timezone: /),
      },
    });
  });

  it('is 400 for malformed JSON', async () => {
    const headers = { 'content-type': 'application/json' };

    const response = await server.app.inject({
      method: 'POST',
      url: '/auth/session',
      headers,
      body: '{',
    });

    expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_request']);
  });

  it('is 400 for a malformed URL', async () => {
    const response = await anonymousClient.get('/tasks/%E0%A4%A');

    expect(response).toMatchObject({ statusCode: 400, body: { code: 'invalid_request' } });
  });

  it('is 413 for a body above the limit', async () => {
    const request = { identityToken: 'a'.repeat(MAX_REQUEST_BYTE_COUNT) };

    const response = await server.app.inject({
      method: 'POST',
      url: '/auth/session',
      body: request,
    });

    expect([response.statusCode, response.json().code]).toEqual([413, 'body_too_large']);
  });

  it('is 404 for an unknown route', async () => {
    const response = await anonymousClient.get('/unknown');

    expect(response).toMatchObject({ statusCode: 404, body: { code: 'route_not_found' } });
  });

  it('has a bearer challenge with 401', async () => {
    const response = await anonymousClient.get('/account');

    expect(response.headers.get('www-authenticate')).toBe('Bearer');
  });

  it('reveals nothing about an unexpected error', async () => {
    const client = await createUserClient(server);
    const displayName = randomUUID();
    await server.context.pool.query(
      `ALTER TABLE users ADD CHECK (display_name <> '${displayName}')`,
    );

    const response = await client.patch('/account', { displayName });

    expect(response.body).toEqual({ code: 'internal_error', message: 'internal server error' });
  });
});

describe('every reply', () => {
  it.each([
    'cache-control',
    'strict-transport-security',
    'content-security-policy',
    'x-content-type-options',
  ])('has the header %s', async headerName => {
    const response = await anonymousClient.get('/account');

    expect(response.headers.has(headerName)).toBe(true);
  });
});

describe('GET /health', () => {
  it('returns 200 without a token', async () => {
    expect(await anonymousClient.get('/health')).toMatchObject({
      statusCode: 200,
      body: { status: 'ok' },
    });
  });

  it('returns 503 during a database outage', async () => {
    await runDuringOutage(server.databaseUrl, async () => {
      await expect.poll(() => anonymousClient.get('/health')).toMatchObject({ statusCode: 503 });
    });
  });
});

import { randomUUID } from 'node:crypto';

import { TEST_TIMEZONE } from './taskFixtures';

/** Sends real HTTP requests to `server`, with `bearerToken` if given. */
export function createHttpClient(server: { url: string }, bearerToken?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(bearerToken && { authorization: `Bearer ${bearerToken}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return {
      statusCode: response.status,
      headers: response.headers,
      body: text && JSON.parse(text),
    };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string, body?: unknown) => sendRequest('DELETE', path, body),
  };
}

/** Signs in a new user, or the one that `fields.identityToken` names, and returns their client. */
export async function createUserClient(server: { url: string }, fields: object = {}) {
  const credential = {
    provider: 'apple',
    identityToken: `test:${randomUUID()}`,
    displayName: 'Sam',
    timezone: TEST_TIMEZONE,
    ...fields,
  };
  const { statusCode, body } = await createHttpClient(server).post('/auth/session', credential);
  if (statusCode !== 200) {
    throw new Error(`POST /auth/session returned ${statusCode}: ${body.message}`);
  }
  const client = createHttpClient(server, body.sessionToken);
  return {
    ...client,
    credential,
    user: body.user,
    sessionToken: body.sessionToken,
    /** Posts `mutations` to /sync and returns the reply's body. */
    syncMutations: async (mutations: unknown[] = [], fields: object = {}) =>
      (await client.post('/sync', { cursor: 0, mutations, ...fields })).body,
  };
}

import { describe, expect, it } from 'vitest';

import { createUserClient } from '../../dev/testing/httpClient';
import { setUpTestServer } from '../../dev/testing/setUpTestServer';

const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';

const server = await setUpTestServer();

function postText(sessionToken: string, url: string, contentType: string, body: string) {
  const headers = { authorization: `Bearer ${sessionToken}`, 'content-type': contentType };
  return server.app.inject({ method: 'POST', url, headers, body });
}

describe('a request body', () => {
  it.each(['application/json', FORM_CONTENT_TYPE, 'text/plain'])(
    'may be empty with the Content-Type %s',
    async contentType => {
      const client = await createUserClient(server);
      const { body: task } = await client.post('/tasks', { title: 'Pay rent' });
      const url = `/tasks/${task.id}/complete`;

      const response = await postText(client.sessionToken, url, contentType, '');

      expect(response.statusCode).toBe(200);
    },
  );

  it.each([FORM_CONTENT_TYPE, 'text/plain'])(
    'is refused with the Content-Type %s',
    async contentType => {
      const { sessionToken } = await createUserClient(server);

      const response = await postText(sessionToken, '/tasks', contentType, '{"title":"Pay rent"}');

      expect([response.statusCode, response.json()]).toEqual([
        415,
        { code: 'invalid_request', message: 'Content-Type: must be application/json' },
      ]);
    },
  );
});

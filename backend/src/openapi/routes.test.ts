import { describe, expect, it } from 'vitest';

import { createHttpClient } from '../../../dev/testing/httpClient';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();

async function getPaths() {
  return (await createHttpClient(server).get('/openapi.json')).body.paths;
}

describe('GET /openapi.json', () => {
  it('describes only the REST routes that an agent token reaches', async () => {
    expect(Object.keys(await getPaths())).toEqual([
      '/tasks',
      '/tasks/{id}',
      '/tasks/{id}/complete',
    ]);
  });

  it('names the scope of an operation', async () => {
    const paths = await getPaths();

    expect(paths['/tasks'].post.security).toEqual([{ agentToken: ['write'] }]);
  });

  it('publishes the bounds that validation enforces', async () => {
    const paths = await getPaths();

    expect(paths['/tasks'].post.requestBody.content['application/json'].schema).toMatchObject({
      additionalProperties: false,
      properties: { title: { maxLength: 200 }, nudgeMin: { minimum: 5, maximum: 240 } },
    });
  });

  it('describes no request body for completing a task', async () => {
    const paths = await getPaths();

    expect(paths['/tasks/{id}/complete'].post).not.toHaveProperty('requestBody');
  });

  it('describes the status filter as an optional list', async () => {
    const paths = await getPaths();

    expect(paths['/tasks'].get.parameters.find(({ name }) => name === 'status')).toMatchObject({
      required: false,
      schema: { type: 'array', items: { enum: ['open', 'snoozed', 'done', 'missed'] } },
    });
  });
});

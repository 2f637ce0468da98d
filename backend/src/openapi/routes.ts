import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { emptyBodySchema } from '../tasks/requestSchemas';

/**
 * Serves `/openapi.json`, which describes the routes that have an `agentScope`. Call it before
 * those routes are registered.
 */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Duebell',
        version: '1.0.0',
        description: 'Lists, creates and completes the reminders of the user who owns the token.',
      },
      components: { securitySchemes: { agentToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: document => {
      const { agentScope } = document.route.config ?? {};
      // @fastify/swagger marks each body that it describes as required.
      const body = document.schema?.body === emptyBodySchema ? undefined : document.schema?.body;
      const schema = agentScope
        ? { ...document.schema, body, security: [{ agentToken: [agentScope] }] }
        : { hide: true };
      return jsonSchemaTransform({ ...document, schema });
    },
  });

  app.get('/openapi.json', { config: { access: 'public' } }, async () => app.swagger());
}

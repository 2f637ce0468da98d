import { errorResponseSchema, taskPageSchema, taskResponseSchema } from '@duebell/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { getSession } from '../auth/guard';
import type { RoutePlugin } from '../context';
import {
  completeTask,
  createTask,
  getTask,
  listTasks,
  toAgentCaller,
  type TaskCaller,
} from './apiService';
import {
  createTaskRequestSchema,
  emptyBodySchema,
  taskQuerySchema,
  taskReferenceSchema,
} from './requestSchemas';
import { completedTaskSchema, createdTaskSchema } from './responses';

/** Accepts both `status=open,done` and `status=open&status=done`. */
const querystringSchema = taskQuerySchema.extend({
  status: z.preprocess(value => String(value).split(','), taskQuerySchema.shape.status).optional(),
});

const refusalSchema = errorResponseSchema.describe('The reason for the refusal.');

function getCaller(request: FastifyRequest): TaskCaller {
  return request.agent
    ? toAgentCaller(request.agent)
    : { userId: getSession(request).userId, createdVia: 'app', canRead: true };
}

export const registerTaskRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/tasks',
    {
      config: { agentScope: 'read' },
      schema: {
        operationId: 'listTasks',
        summary: 'List tasks by due time',
        querystring: querystringSchema,
        response: { 200: taskPageSchema.describe('One page of tasks.'), '4xx': refusalSchema },
      },
    },
    request => listTasks(context, getCaller(request), request.query),
  );

  app.get(
    '/tasks/:id',
    {
      config: { agentScope: 'read' },
      schema: {
        operationId: 'getTask',
        summary: 'Get one task',
        params: taskReferenceSchema,
        response: { 200: taskResponseSchema.describe('The task.'), '4xx': refusalSchema },
      },
    },
    request => getTask(context, getCaller(request), request.params.id),
  );

  app.post(
    '/tasks',
    {
      config: { agentScope: 'write' },
      schema: {
        operationId: 'createTask',
        summary: 'Create a task from fields or from plain English',
        body: createTaskRequestSchema,
        response: {
          200: createdTaskSchema.describe(
            'The task that already has this id. Only its id without the read scope.',
          ),
          201: createdTaskSchema.describe('The new task.'),
          '4xx': refusalSchema,
        },
      },
    },
    async (request, reply) => {
      const { task, isNew } = await createTask(context, getCaller(request), request.body);
      return reply.code(isNew ? 201 : 200).send(task);
    },
  );

  app.post(
    '/tasks/:id/complete',
    {
      config: { agentScope: 'complete' },
      schema: {
        operationId: 'completeTask',
        summary: 'Mark a task done',
        params: taskReferenceSchema,
        body: emptyBodySchema,
        response: {
          200: completedTaskSchema.describe(
            'The task. Only its id and status without the read scope.',
          ),
          '4xx': refusalSchema,
        },
      },
    },
    request => completeTask(context, getCaller(request), request.params.id),
  );
};

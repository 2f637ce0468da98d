import { taskPageSchema, taskResponseSchema } from '@duebell/core';
import { z } from 'zod';

import { completeTask, createTask, getTask, listTasks, toAgentCaller } from '../tasks/apiService';
import {
  createTaskRequestSchema,
  taskQuerySchema,
  taskReferenceSchema,
} from '../tasks/requestSchemas';
import { completedTaskSchema, createdTaskSchema } from '../tasks/responses';
import { defineTool } from './defineTool';
import { addLocalDueAt, localDueShape } from './results';

const listTasksTool = defineTool({
  name: 'list_tasks',
  scope: 'read',
  title: 'List reminders',
  description:
    "Lists the user's reminders by due time. Returns the unfinished ones unless status says otherwise. A reminder that stays undone for 24 hours becomes missed.",
  annotations: { readOnlyHint: true },
  inputSchema: taskQuerySchema.extend({
    status: taskQuerySchema.shape.status.default(['open', 'snoozed']),
  }),
  outputSchema: taskPageSchema.extend({ tasks: z.array(taskResponseSchema.extend(localDueShape)) }),
  runTool: async (context, agent, query) => {
    const page = await listTasks(context, toAgentCaller(agent), query);
    return { ...page, tasks: page.tasks.map(task => addLocalDueAt(task, agent.timezone)) };
  },
});

const getTaskTool = defineTool({
  name: 'get_task',
  scope: 'read',
  title: 'Get a reminder',
  description: 'Returns one reminder, including whether and when it was done.',
  annotations: { readOnlyHint: true },
  inputSchema: taskReferenceSchema,
  outputSchema: z.object({ task: taskResponseSchema.extend(localDueShape) }),
  runTool: async (context, agent, { id }) => {
    const task = await getTask(context, toAgentCaller(agent), id);
    return { task: addLocalDueAt(task, agent.timezone) };
  },
});

const createTaskTool = defineTool({
  name: 'create_task',
  scope: 'write',
  title: 'Create a reminder',
  description:
    "Creates a reminder that alerts on the user's phone until it is done. Pass either text, or title with dueAt. Tell the user the resulting localDueAt and any warnings: only the app can edit or delete a reminder.",
  annotations: { readOnlyHint: false, destructiveHint: false, idempotentHint: false },
  inputSchema: createTaskRequestSchema,
  outputSchema: z.object({
    task: createdTaskSchema.extend(localDueShape),
    isNew: z.boolean().describe('False if a task already had this id, so nothing was created.'),
  }),
  runTool: async (context, agent, request) => {
    const { task, isNew } = await createTask(context, toAgentCaller(agent), request);
    return { task: addLocalDueAt(task, agent.timezone), isNew };
  },
});

const completeTaskTool = defineTool({
  name: 'complete_task',
  scope: 'complete',
  title: 'Complete a reminder',
  description:
    'Marks one reminder done, which stops its alerts. A recurring reminder continues with its next occurrence, under a new id. Only the app can undo this.',
  annotations: { readOnlyHint: false, destructiveHint: true, idempotentHint: true },
  inputSchema: taskReferenceSchema,
  outputSchema: z.object({ task: completedTaskSchema.extend(localDueShape) }),
  runTool: async (context, agent, { id }) => {
    const task = await completeTask(context, toAgentCaller(agent), id);
    return { task: addLocalDueAt(task, agent.timezone) };
  },
});

export const TOOLS = [listTasksTool, getTaskTool, createTaskTool, completeTaskTool];

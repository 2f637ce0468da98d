/** The four task operations behind both `/tasks` and `/mcp`. */
import { randomUUID } from 'node:crypto';

import {
  createOwnOrigin,
  type Task,
  type TaskMutation,
  type TaskPage,
  type TaskResponse,
} from '@duebell/core';

import type { UserRow } from '../accounts/tables';
import { lockUser } from '../accounts/users';
import type { Agent } from '../agentTokens/authentication';
import type { ServiceContext } from '../context';
import { getOnlyRow } from '../database/rows';
import { runTransaction, type Transaction } from '../database/transaction';
import { ConflictError, NotFoundError } from '../errors';
import { findDueTimeWarning, resolveDraft } from './drafts';
import { selectTaskPage } from './pageQuery';
import { findTask, listOccurrencesFrom } from './queries';
import type { CreateTaskRequest, TaskQuery } from './requestSchemas';
import { toTaskResponse, type CompletedTask, type CreatedTask } from './responses';
import { mutateLoadedTasks } from './service';

/** The session or agent token that makes a request. */
export interface TaskCaller {
  userId: string;
  createdVia: Task['createdVia'];
  /** False if no result may contain the content of an existing task. */
  canRead: boolean;
}

export function toAgentCaller({ userId, scopes }: Agent): TaskCaller {
  return { userId, createdVia: 'agent', canRead: scopes.includes('read') };
}

function requireUndeletedTask(task: Task | null, taskId: string): Task {
  if (task === null || task.deletedAt !== null) {
    throw new NotFoundError('task_not_found', `task ${taskId} does not exist or was deleted`);
  }
  return task;
}

/** Applies `mutation` to the `occurrences` that it affects, and returns its target's new state. */
async function applyMutation(
  transaction: Transaction,
  owner: UserRow,
  caller: TaskCaller,
  occurrences: Task[],
  mutation: TaskMutation,
): Promise<Task> {
  const origin = createOwnOrigin(owner.id, caller.createdVia);
  const outcome = await mutateLoadedTasks(transaction, owner, occurrences, [mutation], origin);
  const { rejection } = getOnlyRow(outcome.results);
  if (rejection !== null) {
    throw new ConflictError(rejection.code, rejection.message);
  }
  return getOnlyRow(outcome.tasks.filter(task => task.id === mutation.taskId));
}

export async function listTasks(
  { database, clock }: ServiceContext,
  caller: TaskCaller,
  query: TaskQuery,
): Promise<TaskPage> {
  const page = await selectTaskPage(database, caller.userId, query);
  const now = clock.getNow();
  return { ...page, tasks: page.tasks.map(task => toTaskResponse(task, now)) };
}

export async function getTask(
  { database, clock }: ServiceContext,
  caller: TaskCaller,
  taskId: string,
): Promise<TaskResponse> {
  const task = requireUndeletedTask(await findTask(database, caller.userId, taskId), taskId);
  return toTaskResponse(task, clock.getNow());
}

/** If `request.id` names an existing task, returns that task and changes nothing. */
export function createTask(
  context: ServiceContext,
  caller: TaskCaller,
  request: CreateTaskRequest,
): Promise<{ task: CreatedTask; isNew: boolean }> {
  return runTransaction(context, async transaction => {
    const { database, now } = transaction;
    const owner = await lockUser(transaction, caller.userId);
    const existingTask = request.id ? await findTask(database, owner.id, request.id) : null;
    if (existingTask !== null) {
      const { id } = requireUndeletedTask(existingTask, existingTask.id);
      return { task: caller.canRead ? toTaskResponse(existingTask, now) : { id }, isNew: false };
    }

    const taskId = request.id ?? randomUUID();
    const { draft, textWarnings } = resolveDraft(request, owner, now);
    const task = await applyMutation(transaction, owner, caller, [], {
      id: randomUUID(),
      type: 'create',
      taskId,
      seriesId: taskId,
      updatedAt: now.toISOString(),
      draft,
    });
    const warnings = textWarnings.concat(findDueTimeWarning(task, owner, now) ?? []);
    const response = toTaskResponse(task, now);
    return { task: warnings.length > 0 ? { ...response, warnings } : response, isNew: true };
  });
}

/** Completing a task that is already done changes nothing. */
export function completeTask(
  context: ServiceContext,
  caller: TaskCaller,
  taskId: string,
): Promise<CompletedTask> {
  return runTransaction(context, async transaction => {
    const { database, now } = transaction;
    const owner = await lockUser(transaction, caller.userId);
    const occurrences = await listOccurrencesFrom(database, owner.id, taskId);
    const storedTask = occurrences.find(({ id }) => id === taskId) ?? null;
    let task = requireUndeletedTask(storedTask, taskId);
    if (task.status !== 'done') {
      task = await applyMutation(transaction, owner, caller, occurrences, {
        id: randomUUID(),
        type: 'complete',
        taskId,
        seriesId: task.seriesId,
        updatedAt: now.toISOString(),
      });
    }
    return caller.canRead ? toTaskResponse(task, now) : { id: task.id, status: task.status };
  });
}

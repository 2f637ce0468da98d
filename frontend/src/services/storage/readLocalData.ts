import { taskMutationSchema, taskSchema } from '@duebell/core';
import { z } from 'zod';

import type { KeyValueStorage } from '../../platform/storage';
import type { LocalData } from '../../redux/actions';
import { splitIntoBatches } from './keyBatches';
import {
  FORMAT_VERSION,
  MUTATION_KEY_PREFIX,
  STORED_CURSOR,
  STORED_FORMAT_VERSION,
  STORED_PENDING_SETTINGS,
  STORED_REJECTED_EDITS,
  STORED_SESSION_EXPIRY,
  STORED_USER,
  TASK_KEY_PREFIX,
} from './storageFormat';
import { parseStoredText, type StoredValue } from './storedValues';

const queuedMutationSchema = z.object({ sequenceNumber: z.int(), mutation: taskMutationSchema });

type StoredTexts = Record<string, string | null>;

async function readAllTexts(storage: KeyValueStorage): Promise<StoredTexts> {
  const keyBatches = splitIntoBatches(await storage.getAllKeys());
  const textBatches = await Promise.all(keyBatches.map(keys => storage.getMany(keys)));
  return Object.assign({}, ...textBatches);
}

function parseValue<Value>(
  texts: StoredTexts,
  { key, schema }: StoredValue<Value>,
): Value | undefined {
  return parseStoredText(texts[key], schema);
}

function parseCollection<Value>(
  texts: StoredTexts,
  keyPrefix: string,
  schema: z.ZodType<Value>,
): { values: Value[]; invalidIds: string[] } {
  const values: Value[] = [];
  const invalidIds: string[] = [];
  for (const key of Object.keys(texts).filter(candidate => candidate.startsWith(keyPrefix))) {
    const value = parseValue(texts, { key, schema });
    if (value === undefined) {
      invalidIds.push(key.slice(keyPrefix.length));
    } else {
      values.push(value);
    }
  }
  return { values, invalidIds };
}

/** Reads and validates everything in `storage`, and writes nothing. Rejects if a read fails. */
export async function readLocalData(storage: KeyValueStorage): Promise<LocalData> {
  const texts = await readAllTexts(storage);
  const formatVersion = parseValue(texts, STORED_FORMAT_VERSION) ?? FORMAT_VERSION;
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`stored formatVersion is ${formatVersion}, expected ${FORMAT_VERSION}`);
  }
  const tasks = parseCollection(texts, TASK_KEY_PREFIX, taskSchema);
  const queue = parseCollection(texts, MUTATION_KEY_PREFIX, queuedMutationSchema);
  const rejectedEdits = parseValue(texts, STORED_REJECTED_EDITS) ?? [];
  const unreadableEdits = queue.invalidIds
    .filter(id => !rejectedEdits.some(edit => edit.id === id))
    .map(id => ({ id, code: 'edit_unreadable', taskTitle: null }));
  return {
    user: parseValue(texts, STORED_USER) ?? null,
    isSessionExpired: parseValue(texts, STORED_SESSION_EXPIRY) ?? false,
    pendingSettings: parseValue(texts, STORED_PENDING_SETTINGS) ?? null,
    // Cursor 0 downloads every task again, which replaces the invalid ones.
    cursor: tasks.invalidIds.length > 0 ? 0 : (parseValue(texts, STORED_CURSOR) ?? 0),
    confirmedTasks: tasks.values,
    pendingMutations: queue.values
      .sort((a, b) => a.sequenceNumber - b.sequenceNumber)
      .map(({ mutation }) => mutation),
    rejectedEdits: [...rejectedEdits, ...unreadableEdits],
  };
}

import type { z } from 'zod';

import type { KeyValueStorage } from '../../platform/storage';

/** A storage key and the schema of its JSON value. */
export interface StoredValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** Returns undefined if `text` is missing, is not JSON, or does not match `schema`. */
export function parseStoredText<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return text ? schema.safeParse(JSON.parse(text)).data : undefined;
  } catch {
    return undefined;
  }
}

/** Resolves to undefined for a missing or invalid value. Rejects if the storage read fails. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  { key, schema }: StoredValue<Value>,
): Promise<Value | undefined> {
  const texts = await storage.getMany([key]);
  return parseStoredText(texts[key], schema);
}

export function writeStoredValue<Value>(
  storage: KeyValueStorage,
  { key }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  return storage.setMany({ [key]: JSON.stringify(value) });
}

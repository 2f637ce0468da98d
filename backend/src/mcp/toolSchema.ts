import type { StandardSchemaWithJSON } from '@modelcontextprotocol/server';
import { z } from 'zod';

/** The regular expression of a UUID or a timestamp repeats its `format` in hundreds of tokens. */
function removeRedundantPattern({
  jsonSchema,
}: {
  jsonSchema: z.core.JSONSchema.BaseSchema;
}): void {
  if (jsonSchema.format !== undefined) {
    delete jsonSchema.pattern;
  }
}

/**
 * Returns `schema` with its JSON Schema computed once. Each request has its own `McpServer`, which
 * would otherwise convert the called tool's schemas again.
 */
export function toToolSchema<Value>(
  schema: z.ZodType<Value>,
): StandardSchemaWithJSON<unknown, Value> {
  const input = z.toJSONSchema(schema, { io: 'input', override: removeRedundantPattern });
  const output = z.toJSONSchema(schema, { io: 'output', override: removeRedundantPattern });
  return {
    '~standard': {
      ...schema['~standard'],
      jsonSchema: { input: () => input, output: () => output },
    },
  };
}

import type { AgentScope } from '@duebell/core';
import type { CallToolResult, McpServer, ToolAnnotations } from '@modelcontextprotocol/server';
import type { z } from 'zod';

import type { Agent } from '../agentTokens/authentication';
import type { ServiceContext } from '../context';
import { RequestError } from '../errors';
import { describeOwner, ownerSchema } from './results';
import { toToolSchema } from './toolSchema';

const NEXT_STEP_BY_ERROR_CODE: Partial<Record<string, string>> = {
  invalid_request: 'Correct that argument and call the tool again.',
  task_not_found: 'Use an id that list_tasks or create_task returned.',
  task_limit_reached: 'Ask the user to complete or delete some tasks first.',
  internal_error: 'Try again later.',
};

interface ToolDefinition<Input, Output extends z.ZodObject> {
  name: string;
  scope: AgentScope;
  title: string;
  description: string;
  annotations: ToolAnnotations;
  inputSchema: z.ZodType<Input>;
  /** Every result also has `owner`. */
  outputSchema: Output;
  runTool(context: ServiceContext, agent: Agent, input: Input): Promise<z.infer<Output>>;
}

interface Tool {
  scope: AgentScope;
  addToServer(server: McpServer, context: ServiceContext, agent: Agent): void;
}

function toErrorResult(code: string, message: string): CallToolResult {
  const text = `${code}: ${message}. ${NEXT_STEP_BY_ERROR_CODE[code] ?? ''}`.trim();
  return { isError: true, content: [{ type: 'text', text }] };
}

export function defineTool<Input, Output extends z.ZodObject>(
  definition: ToolDefinition<Input, Output>,
): Tool {
  const { name, scope, title, description, runTool } = definition;
  const config = {
    title,
    description,
    annotations: { ...definition.annotations, openWorldHint: false },
    inputSchema: toToolSchema(definition.inputSchema),
    outputSchema: toToolSchema(definition.outputSchema.extend({ owner: ownerSchema })),
  };

  async function callTool(
    context: ServiceContext,
    agent: Agent,
    input: Input,
  ): Promise<CallToolResult> {
    try {
      const output = await runTool(context, agent, input);
      const result = { ...output, owner: describeOwner(agent, context.clock.getNow()) };
      return {
        structuredContent: result,
        content: [{ type: 'text', text: JSON.stringify(result) }],
      };
    } catch (error) {
      if (error instanceof RequestError) {
        return toErrorResult(error.code, error.message);
      }
      // The SDK would return the message of a thrown error, which can hold SQL parameters.
      context.log.error({ err: error }, `tool ${name} failed`);
      return toErrorResult('internal_error', 'internal server error');
    }
  }

  return {
    scope,
    addToServer: (server, context, agent) => {
      server.registerTool(name, config, input => callTool(context, agent, input));
    },
  };
}

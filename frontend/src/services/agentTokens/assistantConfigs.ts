export interface AssistantConfig {
  assistantName: string;
  /** Where the user pastes `text`. */
  destination: string;
  text: string;
}

function formatJson(value: object): string {
  return JSON.stringify(value, null, 2);
}

/** Returns the configurations that docs/assistants.md describes, filled in with `secret`. */
export function listAssistantConfigs(apiUrl: string, secret: string): AssistantConfig[] {
  const url = `${apiUrl.replace(/\/$/, '')}/mcp`;
  const authorization = `Bearer ${secret}`;
  const headers = { Authorization: authorization };
  // Some clients split an argument at its spaces, so mcp-remote reads the header from a variable.
  const mcpRemote = {
    command: 'npx',
    args: ['-y', 'mcp-remote', url, '--header', 'Authorization:${DUEBELL_AUTHORIZATION}'],
    env: { DUEBELL_AUTHORIZATION: authorization },
  };
  return [
    {
      assistantName: 'Claude Code',
      destination: 'a terminal',
      text: `claude mcp add --scope user --transport http duebell ${url} --header "Authorization: ${authorization}"`,
    },
    {
      assistantName: 'Cursor',
      destination: 'mcp.json',
      text: formatJson({ mcpServers: { duebell: { url, headers } } }),
    },
    {
      assistantName: 'VS Code',
      destination: 'mcp.json',
      text: formatJson({ servers: { duebell: { type: 'http', url, headers } } }),
    },
    {
      assistantName: 'Claude Desktop and others',
      destination: "your assistant's MCP settings",
      text: formatJson({ mcpServers: { duebell: mcpRemote } }),
    },
  ];
}

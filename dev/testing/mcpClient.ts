import { Client, StreamableHTTPClientTransport } from '@modelcontextprotocol/client';

const NEGOTIATION_MODE_BY_REVISION = {
  '2025-11-25': 'legacy',
  '2026-07-28': { pin: '2026-07-28' },
} as const;

/** Connects the official MCP client to `server`. The caller closes it. */
export async function connectMcpClient(
  server: { url: string },
  secret: string,
  revision: keyof typeof NEGOTIATION_MODE_BY_REVISION = '2026-07-28',
) {
  const client = new Client(
    { name: 'duebell-test', version: '1.0.0' },
    { versionNegotiation: { mode: NEGOTIATION_MODE_BY_REVISION[revision] } },
  );
  await client.connect(
    new StreamableHTTPClientTransport(new URL('/mcp', server.url), {
      requestInit: { headers: { authorization: `Bearer ${secret}` } },
    }),
  );
  return client;
}

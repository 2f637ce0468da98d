import { describe, expect, it } from 'vitest';

import { agentTokenRequestSchema } from './agentTokens';

describe('agentTokenRequestSchema', () => {
  it('refuses an oversized list of scopes without reporting each element', () => {
    const scopes = Array(1_000).fill('unknown');

    const { error } = agentTokenRequestSchema.safeParse({ label: 'Assistant', scopes });

    expect(error?.issues).toMatchObject([{ code: 'too_big', path: ['scopes'] }]);
  });
});

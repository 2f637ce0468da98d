import {
  agentTokenListSchema,
  createdAgentTokenSchema,
  type AgentToken,
  type AgentTokenRequest,
  type CreatedAgentToken,
} from '@duebell/core';
import type { AxiosInstance } from 'axios';

import type { Biometrics } from '../../platform/biometrics';
import { assertHasNetwork } from '../api/httpClient';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';

/** Tokens pass through neither the store nor storage, so a secret exists only in its caller. */
export interface AgentTokenClient {
  listTokens(): Promise<AgentToken[]>;
  /** Asks for biometrics or the passcode first. Resolves to null if the user cancels that prompt. */
  createToken(request: AgentTokenRequest): Promise<CreatedAgentToken | null>;
  revokeToken(tokenId: string): Promise<void>;
}

/** Resolves to false if the user cancels the prompt. */
async function authenticateDeviceOwner(biometrics: Biometrics): Promise<boolean> {
  const { available } = await biometrics.isSensorAvailable();
  if (!available) {
    throw new ServiceError('screen_lock_missing', 'the device has no biometrics and no passcode');
  }
  try {
    const { success } = await biometrics.simplePrompt({ promptMessage: 'Create a Duebell token' });
    return success;
  } catch (error) {
    throw new ServiceError('device_authentication_failed', String(error));
  }
}

export function createAgentTokenClient(
  { platform, store }: ServiceContext,
  http: AxiosInstance,
): AgentTokenClient {
  async function listTokens(): Promise<AgentToken[]> {
    return agentTokenListSchema.parse((await http.get('/agent-tokens')).data).agentTokens;
  }

  async function createToken(request: AgentTokenRequest): Promise<CreatedAgentToken | null> {
    // `http` makes the same check, but only after the user has answered the prompt.
    assertHasNetwork(store);
    if (!(await authenticateDeviceOwner(platform.biometrics))) {
      return null;
    }
    return createdAgentTokenSchema.parse((await http.post('/agent-tokens', request)).data);
  }

  async function revokeToken(tokenId: string): Promise<void> {
    await http.delete(`/agent-tokens/${tokenId}`);
  }

  return { listTokens, createToken, revokeToken };
}

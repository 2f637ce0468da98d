import type { AgentToken, AgentTokenRequest, CreatedAgentToken } from '@duebell/core';
import { useEffect, useReducer, useState } from 'react';

import { getErrorText } from '../../constants/errorTexts';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreSelector';

interface AgentTokens {
  /** Null until the list has loaded. */
  tokens: AgentToken[] | null;
  loadErrorText: string | null;
  /** The last token that this screen created. Its secret is discarded when the screen unmounts. */
  createdToken: CreatedAgentToken | null;
  reloadTokens(): void;
  /** Resolves to false if the user cancels the biometric prompt. */
  createToken(request: AgentTokenRequest): Promise<boolean>;
  revokeToken(tokenId: string): Promise<void>;
}

/** Loads the active tokens on mount and when the connection changes. */
export function useAgentTokens(): AgentTokens {
  const { agentTokens } = useServices();
  const hasNetwork = useStoreSelector(state => state.connection.hasNetwork);
  const [reloadCount, reloadTokens] = useReducer((count: number) => count + 1, 0);
  const [tokens, setTokens] = useState<AgentToken[] | null>(null);
  const [loadErrorText, setLoadErrorText] = useState<string | null>(null);
  const [createdToken, setCreatedToken] = useState<CreatedAgentToken | null>(null);

  useEffect(() => {
    let isLatestLoad = true;
    setLoadErrorText(null);
    agentTokens.listTokens().then(
      loadedTokens => isLatestLoad && setTokens(loadedTokens),
      error => isLatestLoad && setLoadErrorText(getErrorText(error)),
    );
    return () => {
      isLatestLoad = false;
    };
  }, [agentTokens, hasNetwork, reloadCount]);

  async function createToken(request: AgentTokenRequest): Promise<boolean> {
    const created = await agentTokens.createToken(request);
    if (created === null) {
      return false;
    }
    setCreatedToken(created);
    setTokens(current => current && [created.agentToken, ...current]);
    if (tokens === null) {
      reloadTokens();
    }
    return true;
  }

  async function revokeToken(tokenId: string): Promise<void> {
    await agentTokens.revokeToken(tokenId);
    setCreatedToken(current => (current?.agentToken.id === tokenId ? null : current));
    setTokens(current => current && current.filter(token => token.id !== tokenId));
  }

  return { tokens, loadErrorText, createdToken, reloadTokens, createToken, revokeToken };
}

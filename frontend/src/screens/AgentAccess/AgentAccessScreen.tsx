import type { AgentToken } from '@duebell/core';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText/AppText';
import { ConfirmationDialog } from '../../components/ConfirmationDialog/ConfirmationDialog';
import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './AgentAccessScreen.styles';
import { NewTokenButton } from './components/NewTokenButton';
import { SecretCard } from './components/SecretCard';
import { TokenList } from './components/TokenList';
import { useAgentTokens } from './useAgentTokens';

export function AgentAccessScreen(): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { tokens, loadErrorText, createdToken, reloadTokens, createToken, revokeToken } =
    useAgentTokens();
  const [tokenToRevoke, setTokenToRevoke] = useState<AgentToken | null>(null);
  return (
    <ScreenFrame
      // A new token remounts the frame, which scrolls its secret into view.
      key={createdToken?.agentToken.id}
      title="Agent Access"
      footer={<NewTokenButton onCreate={createToken} />}
    >
      <AppText isMuted style={styles.introduction}>
        Let your own AI assistant add, check and complete your reminders. It can't see anyone
        else's.
      </AppText>
      {createdToken && <SecretCard secret={createdToken.secret} />}
      <TokenList
        tokens={tokens}
        errorText={loadErrorText}
        onRetry={reloadTokens}
        onRevoke={setTokenToRevoke}
      />
      {tokenToRevoke && (
        <ConfirmationDialog
          title={`Revoke “${tokenToRevoke.label}”?`}
          message="The assistant loses access right away. Reminders it added stay."
          choices={[{ label: 'Revoke token', onChoose: () => revokeToken(tokenToRevoke.id) }]}
          onClose={() => setTokenToRevoke(null)}
        />
      )}
    </ScreenFrame>
  );
}

import type { AgentToken } from '@duebell/core';
import Bot from 'lucide-react-native/icons/bot';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupLabel } from '../../../components/GroupLabel/GroupLabel';
import { NoticeBanner } from '../../../components/NoticeBanner/NoticeBanner';
import { PillButton } from '../../../components/PillButton/PillButton';
import { Spinner } from '../../../components/Spinner/Spinner';
import { StateMessage } from '../../../components/StateMessage/StateMessage';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { TokenCard } from './TokenCard';
import { buildStyles } from './TokenList.styles';

interface TokenListProps {
  /** Null until the list has loaded. */
  tokens: AgentToken[] | null;
  errorText: string | null;
  onRetry: () => void;
  onRevoke: (token: AgentToken) => void;
}

export function TokenList({ tokens, errorText, onRetry, onRevoke }: TokenListProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  if (errorText !== null && !tokens?.length) {
    return (
      <StateMessage icon={CloudOff} tone="neutral" message={errorText}>
        <PillButton label="Try again" variant="outlined" onPress={onRetry} />
      </StateMessage>
    );
  }
  if (tokens === null) {
    return <Spinner />;
  }
  if (tokens.length === 0) {
    return (
      <StateMessage
        icon={Bot}
        message="No assistant has access. Create a token, then paste it into your assistant."
      />
    );
  }
  return (
    <View style={styles.list}>
      {errorText !== null && (
        <NoticeBanner
          icon={CloudOff}
          tone="neutral"
          message={errorText}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
      <GroupLabel text="Tokens" />
      {tokens.map(token => (
        <TokenCard key={token.id} token={token} onRevoke={() => onRevoke(token)} />
      ))}
    </View>
  );
}

import { getLocalDate, MINUTE_MS, type AgentToken } from '@duebell/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText/AppText';
import { Card } from '../../../components/Card/Card';
import { ChipRow } from '../../../components/ChipRow/ChipRow';
import { StatusPill } from '../../../components/StatusPill/StatusPill';
import { TouchTarget } from '../../../components/TouchTarget/TouchTarget';
import { formatDuration, formatLocalDate } from '../../../format/dateTimeText';
import { useClock } from '../../../hooks/useClock';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { ClockReading } from '../../../redux/slices/clockSlice';
import { SCOPE_LABELS } from '../scopeLabels';
import { buildStyles } from './TokenCard.styles';

/** "today", "2 Jan" or "2 Jan 2026". */
function formatCreationDate(createdAt: string, { nowMs, timezone }: ClockReading): string {
  const date = getLocalDate(Date.parse(createdAt), timezone);
  const today = getLocalDate(nowMs, timezone);
  if (date === today) {
    return 'today';
  }
  return formatLocalDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
}

function formatLastUse(lastUsedAt: string | null, { nowMs }: ClockReading): string {
  if (lastUsedAt === null) {
    return 'never used';
  }
  const elapsedMs = nowMs - Date.parse(lastUsedAt);
  return elapsedMs < MINUTE_MS ? 'used just now' : `used ${formatDuration(elapsedMs)} ago`;
}

interface TokenCardProps {
  token: AgentToken;
  onRevoke: () => void;
}

export function TokenCard({ token, onRevoke }: TokenCardProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const isLargeText = useIsLargeText();
  const clock = useClock();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={[styles.texts, isLargeText && styles.fullWidthTexts]}>
          <AppText variant="strong">{token.label}</AppText>
          <AppText variant="detail" isMuted>
            {`Created ${formatCreationDate(token.createdAt, clock)} · ${formatLastUse(token.lastUsedAt, clock)}`}
          </AppText>
        </View>
        <TouchTarget aria-label={`Revoke ${token.label}`} onPress={() => onRevoke()}>
          <AppText variant="label" style={styles.revokeLabel}>
            Revoke
          </AppText>
        </TouchTarget>
      </View>
      <ChipRow>
        {token.scopes.map(scope => (
          <StatusPill key={scope} label={SCOPE_LABELS[scope].name} tone="success" />
        ))}
      </ChipRow>
    </Card>
  );
}

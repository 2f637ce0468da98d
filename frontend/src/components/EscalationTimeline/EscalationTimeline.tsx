import {
  getLatestTimestamp,
  getLocalDate,
  listOccurrenceAlerts,
  type EscalationFields,
} from '@duebell/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLocalDate, formatTimeOfDay, getDayOffset } from '../../format/dateTimeText';
import { useClock } from '../../hooks/useClock';
import { useEscalationContext } from '../../hooks/useEscalationContext';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { ClockReading } from '../../redux/slices/clockSlice';
import { AppText } from '../AppText/AppText';
import { CompactView } from '../CompactView/CompactView';
import { InlineNote } from '../InlineNote/InlineNote';
import { QuietHoursNote } from '../QuietHoursNote/QuietHoursNote';
import { listEscalationStages } from './escalationStages';
import { buildStyles } from './EscalationTimeline.styles';

/** "20:10", or "Wed 07:00" if `fireAt` is not on the day of `dueAt`. */
function formatStageTime(fireAt: string, dueAt: string, clock: ClockReading): string {
  const time = formatTimeOfDay(fireAt, clock);
  if (getDayOffset(fireAt, clock) === getDayOffset(dueAt, clock)) {
    return time;
  }
  return `${formatLocalDate(getLocalDate(Date.parse(fireAt), clock.timezone), 'ddd')} ${time}`;
}

/** The stages of the alert plan as rising bars. */
export function EscalationTimeline({ task }: { task: EscalationFields }): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const clock = useClock();
  const context = useEscalationContext();
  const { dueAt, snoozeUntil, level } = task;
  if (dueAt === null) {
    return <InlineNote icon={BellOff} text="It won't alert until it has a due time." />;
  }
  const stages = listEscalationStages(listOccurrenceAlerts(task, context), level);
  return (
    <View style={styles.timeline}>
      <CompactView style={styles.stages}>
        {stages.map(({ kind, label, fireAt }) => {
          const timeText = formatStageTime(fireAt, dueAt, clock);
          return (
            <View key={kind} accessible aria-label={`${label}, ${timeText}`} style={styles.stage}>
              <View style={styles.barArea}>
                <View style={[styles.bar, styles[kind]]} />
              </View>
              <AppText variant="badge">{timeText}</AppText>
              <AppText variant="detail" isMuted style={styles.label}>
                {label}
              </AppText>
            </View>
          );
        })}
      </CompactView>
      <QuietHoursNote timestamp={getLatestTimestamp(dueAt, snoozeUntil)} level={level} />
    </View>
  );
}

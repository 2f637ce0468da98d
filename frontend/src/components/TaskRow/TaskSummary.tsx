import type { Task } from '@duebell/core';
import type { LucideIcon } from 'lucide-react-native';
import Bot from 'lucide-react-native/icons/bot';
import Repeat from 'lucide-react-native/icons/repeat';
import { Fragment, type ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { LEVEL_BADGES } from '../../constants/levels';
import type { TaskRowText } from '../../format/taskRowText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { StatusPill, type StatusPillProps } from '../StatusPill/StatusPill';
import { buildStyles } from './TaskRow.styles';

const AGENT_TEXT = 'via assistant';

// Beyond either limit the badge moves to the detail line, and the title gets the full width.
const MIN_WIDTH_FOR_SIDE_BADGE = 375;
const MAX_TITLE_LENGTH_FOR_SIDE_BADGE = 24;

function findBadge({ status, level, missedAt, dismissedAt }: Task): StatusPillProps | null {
  if (status === 'missed') {
    return dismissedAt === missedAt
      ? { label: 'Skipped', tone: 'neutral' }
      : { label: 'Missed', tone: 'danger' };
  }
  return status === 'done' ? null : LEVEL_BADGES[level];
}

/** Returns everything that `TaskSummary` shows, for a screen reader. */
export function formatSummaryLabel(task: Task, text: TaskRowText): string {
  const parts = [
    task.title,
    text.timeText,
    text.dueDetailText,
    text.alertText,
    text.assignerText,
    text.recurrenceText,
    task.createdVia === 'agent' && AGENT_TEXT,
    findBadge(task)?.label,
  ];
  return parts.filter(Boolean).join(', ');
}

/** "25 min late · nudge in 5 min · from Alex", as one text that wraps between words. */
function TimeDetail({ text }: { text: TaskRowText }): ReactElement {
  const palette = usePalette();
  const suffixes = [text.dueDetailText, text.alertText, text.assignerText].filter(
    suffix => suffix !== null,
  );
  return (
    <AppText variant="detail" isMuted>
      <AppText variant="detail" color={text.isLate ? palette.tones.danger.text : palette.mutedText}>
        {text.timeText}
      </AppText>
      {suffixes.map(suffix => (
        <Fragment key={suffix}>
          {' · '}
          <Text>{suffix}</Text>
        </Fragment>
      ))}
    </AppText>
  );
}

function IconDetail({ icon: Icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.detail}>
      <Icon size={14} color={palette.mutedText} style={styles.detailIcon} />
      <AppText variant="detail" isMuted numberOfLines={1} style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}

interface TaskSummaryProps {
  task: Task;
  text: TaskRowText;
  isChecked: boolean;
}

export function TaskSummary({ task, text, isChecked }: TaskSummaryProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const badge = findBadge(task);
  const hasSideBadge =
    width / fontScale >= MIN_WIDTH_FOR_SIDE_BADGE &&
    task.title.length <= MAX_TITLE_LENGTH_FOR_SIDE_BADGE;
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText
          variant="strong"
          isMuted={isChecked}
          numberOfLines={2}
          style={isChecked && styles.doneTitle}
        >
          {task.title}
        </AppText>
        <View style={styles.detailLine}>
          <View style={[styles.details, isLargeText && styles.fullWidthDetails]}>
            <TimeDetail text={text} />
            {text.recurrenceText !== null && (
              <IconDetail icon={Repeat} text={text.recurrenceText} />
            )}
            {task.createdVia === 'agent' && <IconDetail icon={Bot} text={AGENT_TEXT} />}
          </View>
          {badge && !hasSideBadge && <StatusPill {...badge} />}
        </View>
      </View>
      {badge && hasSideBadge && <StatusPill {...badge} />}
    </View>
  );
}

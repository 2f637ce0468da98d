import { getDeferredTime, type Level } from '@duebell/core';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { formatShortTime } from '../../format/shortTimeText';
import { useClock } from '../../hooks/useClock';
import { useEscalationContext } from '../../hooks/useEscalationContext';
import { InlineNote } from '../InlineNote/InlineNote';

interface QuietHoursNoteProps {
  timestamp: string | null;
  level: Level;
}

/** Says when an alert at `timestamp` fires. Renders nothing outside quiet hours. */
export function QuietHoursNote({ timestamp, level }: QuietHoursNoteProps): ReactElement | null {
  const clock = useClock();
  const context = useEscalationContext();
  // Quiet hours always defer a gentle alert, so this is the end of the window at any `level`.
  const quietEnd = timestamp && getDeferredTime(timestamp, 'gentle', context);
  if (!timestamp || !quietEnd || Date.parse(quietEnd) <= clock.nowMs) {
    return null;
  }
  return getDeferredTime(timestamp, level, context) === null ? (
    <InlineNote icon={Moon} text="In quiet hours, but Breakthrough still alerts on time." />
  ) : (
    <InlineNote
      icon={Moon}
      isWarning
      text={`In quiet hours, so it won't alert until ${formatShortTime(quietEnd, clock)}.`}
    />
  );
}

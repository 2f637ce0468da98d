import type { Task } from '@duebell/core';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';

import { NoticeBanner } from '../../../components/NoticeBanner/NoticeBanner';
import { formatDueText } from '../../../format/sharedText';
import { useClock } from '../../../hooks/useClock';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

interface ActiveOccurrenceBannerProps {
  activeTask: Task;
  /** True if the screen shows the successor of `activeTask`, and false for an earlier occurrence. */
  isProjected: boolean;
}

/** Links from another occurrence of a series to the one that alerts now. */
export function ActiveOccurrenceBanner({
  activeTask: { id, seriesId, dueAt },
  isProjected,
}: ActiveOccurrenceBannerProps): ReactElement {
  const clock = useClock();
  const navigation = useStackNavigation();
  const dueText = formatDueText(dueAt, clock);
  return (
    <NoticeBanner
      icon={Repeat}
      tone={isProjected ? 'warning' : 'neutral'}
      message={
        isProjected
          ? `The one before (${dueText}) is still open. Changing or completing this one marks it missed.`
          : `The current repeat: ${dueText}.`
      }
      action={{
        label: 'Open it',
        onPress: () => navigation.replace('TaskDetail', { taskId: id, seriesId }),
      }}
    />
  );
}

import type { Task } from '@duebell/core';
import Bot from 'lucide-react-native/icons/bot';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { InlineNote } from '../../../components/InlineNote/InlineNote';
import { formatMemberName } from '../../../format/sharedText';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { selectMemberName } from '../../../redux/selectors/sharedSelectors';

/** Says who created `task`. Renders nothing if the user did. */
export function OriginNote({ task }: { task: Task }): ReactElement | null {
  const creatorName = useStoreSelector(state => selectMemberName(state, task.creatorId));
  if (task.createdVia === 'agent') {
    return <InlineNote icon={Bot} text="Added by your assistant." />;
  }
  if (task.creatorId === task.ownerId || task.spaceId === null || !creatorName) {
    return null;
  }
  return (
    <InlineNote
      icon={Users}
      text={`${formatMemberName(creatorName)} asked, and hears if it's done or missed.`}
    />
  );
}

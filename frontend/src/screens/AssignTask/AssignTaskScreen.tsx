import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';
import { SharedLoadState } from '../../components/SharedLoadState/SharedLoadState';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectAssigneeGroups } from '../../redux/selectors/sharedSelectors';
import { AssignmentForm } from './components/AssignmentForm';
import { NoAssigneesMessage } from './components/NoAssigneesMessage';

const TITLE = 'Assign Task';

export function AssignTaskScreen({ route }: ScreenProps<'AssignTask'>): ReactElement {
  const { spaceId, sourceTaskId } = route.params;
  const isLoaded = useStoreSelector(state => state.shared.isLoaded);
  const groups = useStoreSelector(state => selectAssigneeGroups(state, spaceId));
  if (groups.length > 0) {
    return <AssignmentForm title={TITLE} groups={groups} sourceTaskId={sourceTaskId} />;
  }
  return (
    <ScreenFrame title={TITLE}>
      {isLoaded ? <NoAssigneesMessage spaceId={spaceId} /> : <SharedLoadState />}
    </ScreenFrame>
  );
}

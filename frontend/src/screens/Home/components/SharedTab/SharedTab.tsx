import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { AddSpaceMode } from '../../../../components/AddSpaceSheet/addSpaceForm';
import { AddSpaceSheet } from '../../../../components/AddSpaceSheet/AddSpaceSheet';
import { NoSpacesMessage } from '../../../../components/NoSpacesMessage/NoSpacesMessage';
import { SharedLoadState } from '../../../../components/SharedLoadState/SharedLoadState';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import { useServices } from '../../../../hooks/useServices';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import {
  selectRequests,
  selectSentAssignments,
  selectSpaces,
} from '../../../../redux/selectors/sharedSelectors';
import { ActivitySection } from './ActivitySection';
import { AssignmentSection } from './AssignmentSection';
import { RequestCard } from './RequestCard';
import { SentAssignmentCard } from './SentAssignmentCard';
import { buildStyles } from './SharedTab.styles';
import { SpaceSection } from './SpaceSection';

export function SharedTab(): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const navigation = useStackNavigation();
  const { spaces } = useServices();
  const isLoaded = useStoreSelector(state => state.shared.isLoaded);
  const hasSpaces = useStoreSelector(state => selectSpaces(state).length > 0);
  const requests = useStoreSelector(selectRequests);
  const sentAssignments = useStoreSelector(selectSentAssignments);
  const refreshControl = useRefreshControl(spaces.refreshContent);
  const [addSpaceMode, setAddSpaceMode] = useState<AddSpaceMode | null>(null);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content} refreshControl={refreshControl}>
        {!isLoaded && <SharedLoadState />}
        {isLoaded && !hasSpaces && (
          <NoSpacesMessage
            message="Create a space or join with a code."
            onChoose={setAddSpaceMode}
          />
        )}
        {hasSpaces && (
          <>
            <AssignmentSection title="Requests" assignments={requests} card={RequestCard} />
            <SpaceSection onAddSpace={() => setAddSpaceMode('create')} />
            <AssignmentSection
              title="You asked"
              assignments={sentAssignments}
              card={SentAssignmentCard}
            />
            <ActivitySection />
          </>
        )}
      </ScrollView>
      {addSpaceMode !== null && (
        <AddSpaceSheet
          initialMode={addSpaceMode}
          onAdd={space => navigation.navigate('Space', { spaceId: space.id })}
          onClose={() => setAddSpaceMode(null)}
        />
      )}
    </>
  );
}

import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';

import type { AddSpaceMode } from '../../../components/AddSpaceSheet/addSpaceForm';
import { AddSpaceSheet } from '../../../components/AddSpaceSheet/AddSpaceSheet';
import { NoSpacesMessage } from '../../../components/NoSpacesMessage/NoSpacesMessage';
import { PillButton } from '../../../components/PillButton/PillButton';
import { StateMessage } from '../../../components/StateMessage/StateMessage';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { selectSpaces } from '../../../redux/selectors/sharedSelectors';

/** Leads a user who has nobody to ask to a space, and then to its invite code. */
export function NoAssigneesMessage({ spaceId }: { spaceId?: string }): ReactElement {
  const navigation = useStackNavigation();
  const space = useStoreSelector(selectSpaces).find(
    ({ id }) => spaceId === undefined || id === spaceId,
  );
  const [addSpaceMode, setAddSpaceMode] = useState<AddSpaceMode | null>(null);
  return (
    <>
      {space === undefined ? (
        <NoSpacesMessage
          message="To ask someone, first share a space with them."
          onChoose={setAddSpaceMode}
        />
      ) : (
        <StateMessage icon={UserRoundPlus} message={`Nobody else is in “${space.name}” yet.`}>
          <PillButton
            label="Invite someone"
            onPress={() => navigation.navigate('Space', { spaceId: space.id })}
          />
        </StateMessage>
      )}
      {addSpaceMode !== null && (
        <AddSpaceSheet initialMode={addSpaceMode} onClose={() => setAddSpaceMode(null)} />
      )}
    </>
  );
}

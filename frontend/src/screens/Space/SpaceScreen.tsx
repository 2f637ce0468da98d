import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';

import { ConfirmationDialog } from '../../components/ConfirmationDialog/ConfirmationDialog';
import { PillButton } from '../../components/PillButton/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import { SPACE_ERROR_TEXTS } from '../../constants/spaceErrorTexts';
import { formatLeaveWarning } from '../../format/sharedText';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import type { ScreenProps } from '../../navigation/routes';
import { selectUserId } from '../../redux/selectors/accountSelectors';
import { selectSpace } from '../../redux/selectors/sharedSelectors';
import { InviteCard } from './components/InviteCard';
import { MemberList } from './components/MemberList';

export function SpaceScreen({ route, navigation }: ScreenProps<'Space'>): ReactElement {
  const { spaceId } = route.params;
  const { spaces } = useServices();
  const space = useStoreSelector(state => selectSpace(state, spaceId));
  const userId = useStoreSelector(selectUserId);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);

  if (space === undefined || userId === null) {
    return (
      <ScreenFrame title="Space">
        <StateMessage icon={UsersRound} tone="neutral" message="You're no longer in this space.">
          <PillButton label="Go back" onPress={navigation.goBack} />
        </StateMessage>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={space.name}
      footer={
        space.members.length > 1 && (
          <PillButton
            label="Assign a task"
            icon={Plus}
            onPress={() => navigation.navigate('AssignTask', { spaceId })}
          />
        )
      }
    >
      <InviteCard space={space} isOwner={space.ownerId === userId} />
      <MemberList space={space} userId={userId} />
      <PillButton
        label="Leave space"
        icon={LogOut}
        variant="danger"
        onPress={() => setIsConfirmingLeave(true)}
      />
      {isConfirmingLeave && (
        <ConfirmationDialog
          title={`Leave “${space.name}”?`}
          message={formatLeaveWarning(space, userId)}
          choices={[
            {
              label: 'Leave',
              onChoose: () => spaces.removeMember(spaceId, userId).then(navigation.goBack),
            },
          ]}
          errorTexts={SPACE_ERROR_TEXTS}
          onClose={() => setIsConfirmingLeave(false)}
        />
      )}
    </ScreenFrame>
  );
}

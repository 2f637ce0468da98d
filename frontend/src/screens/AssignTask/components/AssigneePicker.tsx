import type { CreateAssignmentRequest } from '@duebell/core';
import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText/AppText';
import { Chip } from '../../../components/Chip/Chip';
import { ChipRow } from '../../../components/ChipRow/ChipRow';
import { FieldGroup } from '../../../components/FieldGroup/FieldGroup';
import { formatMemberName } from '../../../format/sharedText';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { AssigneeGroup } from '../../../redux/selectors/sharedSelectors';
import { buildStyles } from './AssigneePicker.styles';

export type Assignee = Pick<CreateAssignmentRequest, 'spaceId' | 'toUserId'>;

interface AssigneePickerProps {
  groups: AssigneeGroup[];
  selectedAssignee: Assignee | undefined;
  onSelect: (assignee: Assignee) => void;
}

export function AssigneePicker({
  groups,
  selectedAssignee,
  onSelect,
}: AssigneePickerProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <FieldGroup label="Who">
      {groups.map(({ space, otherMembers }) => (
        <View key={space.id} style={styles.space}>
          <AppText variant="detailStrong" isMuted>
            {space.name}
          </AppText>
          <ChipRow>
            {otherMembers.map(member => {
              const isSelected =
                selectedAssignee?.spaceId === space.id && selectedAssignee.toUserId === member.id;
              return (
                <Chip
                  key={member.id}
                  label={formatMemberName(member.displayName)}
                  icon={isSelected ? Check : UserRound}
                  isSelected={isSelected}
                  onPress={() => onSelect({ spaceId: space.id, toUserId: member.id })}
                />
              );
            })}
          </ChipRow>
        </View>
      ))}
    </FieldGroup>
  );
}

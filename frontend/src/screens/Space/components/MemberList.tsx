import { MAX_MEMBER_COUNT, type Member, type Space } from '@duebell/core';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactElement } from 'react';

import { ConfirmationDialog } from '../../../components/ConfirmationDialog/ConfirmationDialog';
import { FieldGroup } from '../../../components/FieldGroup/FieldGroup';
import { MemberAvatar } from '../../../components/MemberAvatar/MemberAvatar';
import { RoundButton } from '../../../components/RoundButton/RoundButton';
import { SummaryRow } from '../../../components/SummaryRow/SummaryRow';
import { SPACE_ERROR_TEXTS } from '../../../constants/spaceErrorTexts';
import { formatMemberName, UNNAMED_MEMBER_TEXT } from '../../../format/sharedText';
import { useServices } from '../../../hooks/useServices';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { buildStyles } from './MemberList.styles';

export function MemberList({ space, userId }: { space: Space; userId: string }): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { spaces } = useServices();
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);
  return (
    <>
      <FieldGroup label={`Members · ${space.members.length} of ${MAX_MEMBER_COUNT}`}>
        {space.members.map(member => {
          const name = member.displayName ?? UNNAMED_MEMBER_TEXT;
          const isRemovable = space.ownerId === userId && member.id !== userId;
          return (
            <SummaryRow
              key={member.id}
              avatar={<MemberAvatar name={name} />}
              title={member.id === userId ? `${name} (you)` : name}
              badge={member.id === space.ownerId ? { label: 'Owner', tone: 'success' } : undefined}
              accessory={
                isRemovable && (
                  <RoundButton
                    icon={UserRoundMinus}
                    variant="danger"
                    accessibilityLabel={`Remove ${name}`}
                    onPress={() => setMemberToRemove(member)}
                  />
                )
              }
              style={styles.row}
            />
          );
        })}
      </FieldGroup>
      {memberToRemove && (
        <ConfirmationDialog
          title={`Remove ${formatMemberName(memberToRemove.displayName)}?`}
          message="Unanswered requests to and from them are cancelled, and the invite code changes."
          choices={[
            { label: 'Remove', onChoose: () => spaces.removeMember(space.id, memberToRemove.id) },
          ]}
          errorTexts={SPACE_ERROR_TEXTS}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}

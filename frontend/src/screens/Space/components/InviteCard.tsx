import { MAX_MEMBER_COUNT, type Space } from '@duebell/core';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText/AppText';
import { ButtonPair } from '../../../components/ButtonPair/ButtonPair';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog/ConfirmationDialog';
import { FieldGroup } from '../../../components/FieldGroup/FieldGroup';
import { RoundButton } from '../../../components/RoundButton/RoundButton';
import { showErrorToast, showToast } from '../../../components/ToastHost/showToast';
import { SPACE_ERROR_TEXTS } from '../../../constants/spaceErrorTexts';
import { formatInviteCode } from '../../../format/sharedText';
import { useServices } from '../../../hooks/useServices';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { buildStyles } from './InviteCard.styles';

function formatHint(memberCount: number): string {
  if (memberCount === 1) {
    return 'Send this code to someone. Once they join, you can assign tasks to each other.';
  }
  return memberCount < MAX_MEMBER_COUNT
    ? 'Anyone with this code can join.'
    : 'This space is full. Nobody can join until someone leaves.';
}

export function InviteCard({ space, isOwner }: { space: Space; isOwner: boolean }): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { platform, spaces } = useServices();
  const [isConfirmingNewCode, setIsConfirmingNewCode] = useState(false);
  const inviteCode = formatInviteCode(space.inviteCode);

  function copyCode(): void {
    platform.clipboard.setString(inviteCode);
    showToast('Invite code copied');
  }

  function shareCode(): void {
    platform.shareSheet
      .shareText(
        `Join “${space.name}” in Duebell. Open Shared and join with the code ${inviteCode}`,
      )
      .catch(showErrorToast);
  }

  return (
    <FieldGroup label="Invite code">
      <View style={styles.content}>
        <View>
          <View style={styles.codeRow}>
            <AppText variant="title" selectable style={styles.code}>
              {inviteCode}
            </AppText>
            {isOwner && (
              <RoundButton
                icon={RefreshCw}
                accessibilityLabel="New invite code"
                onPress={() => setIsConfirmingNewCode(true)}
              />
            )}
          </View>
          <AppText variant="detail" isMuted>
            {formatHint(space.members.length)}
          </AppText>
        </View>
        <ButtonPair
          secondary={{ label: 'Copy', icon: Copy, onPress: copyCode }}
          primary={{
            label: 'Share',
            icon: Share,
            // Inviting is the screen's main action until someone has joined.
            variant: space.members.length === 1 ? 'filled' : 'outlined',
            onPress: shareCode,
          }}
        />
        {isConfirmingNewCode && (
          <ConfirmationDialog
            title="Get a new invite code?"
            message="The current code stops working. Everyone who has joined stays."
            choices={[
              {
                label: 'Get a new code',
                variant: 'filled',
                onChoose: () => spaces.regenerateInviteCode(space.id),
              },
            ]}
            errorTexts={SPACE_ERROR_TEXTS}
            onClose={() => setIsConfirmingNewCode(false)}
          />
        )}
      </View>
    </FieldGroup>
  );
}

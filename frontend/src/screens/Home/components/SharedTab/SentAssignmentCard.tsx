import type { Assignment } from '@duebell/core';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../../components/Card/Card';
import { ConfirmationDialog } from '../../../../components/ConfirmationDialog/ConfirmationDialog';
import { RoundButton } from '../../../../components/RoundButton/RoundButton';
import type { StatusPillProps } from '../../../../components/StatusPill/StatusPill';
import { SPACE_ERROR_TEXTS } from '../../../../constants/spaceErrorTexts';
import { useServices } from '../../../../hooks/useServices';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import { AssignmentSummary } from './AssignmentSummary';
import { buildStyles } from './SharedTab.styles';

const STATUS_BADGES: Record<Assignment['status'], StatusPillProps> = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'neutral' },
  done: { label: 'Done', tone: 'success' },
  missed: { label: 'Missed', tone: 'danger' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function SentAssignmentCard({ assignment }: { assignment: Assignment }): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { spaces } = useServices();
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { id, taskDraft, status } = assignment;
  return (
    <Card style={styles.rowCard}>
      <AssignmentSummary
        draft={taskDraft}
        dueAt={assignment.dueAt}
        otherPartyId={assignment.toUserId}
        maxTitleLineCount={2}
        badge={STATUS_BADGES[status]}
        accessory={
          status === 'pending' && (
            <View style={styles.cancelButton}>
              <RoundButton
                icon={X}
                accessibilityLabel={`Cancel ${taskDraft.title}`}
                onPress={() => setIsConfirmingCancel(true)}
              />
            </View>
          )
        }
      />
      {isConfirmingCancel && (
        <ConfirmationDialog
          title="Cancel this request?"
          message={`“${taskDraft.title}” can no longer be accepted after this.`}
          choices={[{ label: 'Cancel request', onChoose: () => spaces.cancelAssignment(id) }]}
          cancelLabel="Keep it"
          errorTexts={SPACE_ERROR_TEXTS}
          onClose={() => setIsConfirmingCancel(false)}
        />
      )}
    </Card>
  );
}

import { getInitialSchedule, moveToTimezone, type Assignment } from '@duebell/core';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../../../components/AppText/AppText';
import { ButtonPair } from '../../../../components/ButtonPair/ButtonPair';
import { Card } from '../../../../components/Card/Card';
import { DateTimeSheet } from '../../../../components/DateTimeSheet/DateTimeSheet';
import { showErrorToast, showToast } from '../../../../components/ToastHost/showToast';
import { LEVEL_BADGES } from '../../../../constants/levels';
import { SPACE_ERROR_TEXTS } from '../../../../constants/spaceErrorTexts';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useClock } from '../../../../hooks/useClock';
import { useServices } from '../../../../hooks/useServices';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import { getErrorCode } from '../../../../services/serviceError';
import { AssignmentSummary } from './AssignmentSummary';
import { buildStyles } from './SharedTab.styles';

const MAX_NOTES_LINE_COUNT = 4;

/** A failure is a toast, because a request that was already answered leaves the list. */
export function RequestCard({ assignment }: { assignment: Assignment }): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { spaces } = useServices();
  const { nowMs, timezone } = useClock();
  const accept = useAsyncAction();
  const decline = useAsyncAction();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const draft = moveToTimezone(assignment.taskDraft, timezone);

  async function acceptRequest(dueAt?: string): Promise<void> {
    await spaces.acceptAssignment(assignment.id, dueAt);
    showToast('Added to My Tasks');
  }

  async function declineRequest(): Promise<void> {
    await spaces.declineAssignment(assignment.id);
    showToast('Request declined');
  }

  function handleFailure(error: unknown): void {
    if (getErrorCode(error) === 'due_time_passed') {
      setIsChoosingTime(true);
    } else {
      showErrorToast(error, SPACE_ERROR_TEXTS);
    }
  }

  return (
    <Card style={styles.requestCard}>
      <AssignmentSummary
        draft={draft}
        dueAt={getInitialSchedule(draft, new Date(nowMs)).dueAt}
        otherPartyId={assignment.fromUserId}
        badge={LEVEL_BADGES[draft.level]}
      />
      {Boolean(draft.notes) && (
        <AppText variant="detail" isMuted numberOfLines={MAX_NOTES_LINE_COUNT}>
          {draft.notes}
        </AppText>
      )}
      <ButtonPair
        secondary={{
          label: 'Decline',
          accessibilityLabel: `Decline ${draft.title}`,
          isPending: decline.isPending,
          isDisabled: accept.isPending,
          onPress: () => decline.runAction(() => declineRequest().catch(handleFailure)),
        }}
        primary={{
          label: 'Accept',
          accessibilityLabel: `Accept ${draft.title}`,
          isPending: accept.isPending,
          isDisabled: decline.isPending,
          onPress: () => accept.runAction(() => acceptRequest().catch(handleFailure)),
        }}
      />
      {isChoosingTime && (
        <DateTimeSheet
          title="Choose a new time"
          message="The time in this request has passed. When will you do it?"
          level={draft.level}
          confirmLabel="Accept for this time"
          errorTexts={SPACE_ERROR_TEXTS}
          onConfirm={acceptRequest}
          onClose={() => setIsChoosingTime(false)}
        />
      )}
    </Card>
  );
}

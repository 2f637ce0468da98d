import type { TaskDraft } from '@duebell/core';
import type { ComponentProps, ReactElement } from 'react';

import { MemberAvatar } from '../../../../components/MemberAvatar/MemberAvatar';
import { SummaryRow } from '../../../../components/SummaryRow/SummaryRow';
import { formatRecurrenceText } from '../../../../format/recurrenceText';
import { formatDueText, formatMemberName } from '../../../../format/sharedText';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { selectMemberName } from '../../../../redux/selectors/sharedSelectors';

interface AssignmentSummaryProps extends Pick<
  ComponentProps<typeof SummaryRow>,
  'badge' | 'accessory' | 'maxTitleLineCount'
> {
  draft: TaskDraft;
  dueAt: string | null;
  otherPartyId: string;
}

export function AssignmentSummary({
  draft,
  dueAt,
  otherPartyId,
  ...rowProps
}: AssignmentSummaryProps): ReactElement {
  const name = useStoreSelector(state => formatMemberName(selectMemberName(state, otherPartyId)));
  const dueText = useStoreSelector(state => formatDueText(dueAt, state.clock));
  const recurrenceTexts = draft.rrule === null ? [] : [formatRecurrenceText(draft)];
  return (
    <SummaryRow
      avatar={<MemberAvatar name={name} />}
      title={draft.title}
      details={[`${name} · ${dueText}`, ...recurrenceTexts]}
      {...rowProps}
    />
  );
}

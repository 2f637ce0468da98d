import type { QuickAddField } from '@duebell/core';
import type { ReactElement } from 'react';

import { DueSheet } from '../../../../components/DueSheet/DueSheet';
import type { ClearAction } from '../../../../components/FieldSheet/FieldSheet';
import { LevelSheet } from '../../../../components/LevelSheet/LevelSheet';
import { RepeatSheet } from '../../../../components/RepeatSheet/RepeatSheet';
import { TzModeSheet } from '../../../../components/TzModeSheet/TzModeSheet';
import type { QuickAdd } from './useQuickAdd';

export type PreviewField = QuickAddField | 'tzMode';

/** Returns the action that returns the words of `field` to the title, if the text names it. */
function findClearAction(quickAdd: QuickAdd, field: QuickAddField): ClearAction | undefined {
  return quickAdd.preview.parsedFields.includes(field)
    ? { label: `Clear ${field}`, onClear: () => quickAdd.clearFields([field]) }
    : undefined;
}

interface PreviewFieldSheetProps {
  field: PreviewField;
  quickAdd: QuickAdd;
  onClose: () => void;
}

export function PreviewFieldSheet({
  field,
  quickAdd,
  onClose,
}: PreviewFieldSheetProps): ReactElement {
  const { preview, setDue, setOverrides, clearFields } = quickAdd;
  const clearDueAction = {
    label: 'No due time',
    onClear: () => clearFields(['date', 'time', 'recurrence']),
  };

  function changeRule(rrule: string | null): void {
    if (rrule === null) {
      clearFields(['recurrence']);
    } else if (rrule !== preview.draft.rrule) {
      setOverrides({ rrule });
    }
  }

  switch (field) {
    case 'date':
    case 'time':
      return (
        <DueSheet
          draft={preview.draft}
          clearAction={findClearAction(quickAdd, field) ?? clearDueAction}
          onChange={setDue}
          onClose={onClose}
        />
      );
    case 'recurrence':
      return <RepeatSheet schedule={preview.draft} onChange={changeRule} onClose={onClose} />;
    case 'level':
      return (
        <LevelSheet
          draft={preview.draft}
          clearAction={findClearAction(quickAdd, field)}
          onChange={level => setOverrides({ level })}
          onClose={onClose}
        />
      );
    case 'tzMode':
      return (
        <TzModeSheet
          schedule={preview.draft}
          onChange={tzMode => setOverrides({ tzMode })}
          onClose={onClose}
        />
      );
  }
}

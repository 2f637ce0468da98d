import type { QuickAddField } from '@duebell/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { findDraftErrorText } from '../../../../components/TaskForm/draftErrorTexts';
import { showToast } from '../../../../components/ToastHost/showToast';
import { formatShortTime } from '../../../../format/shortTimeText';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useClock } from '../../../../hooks/useClock';
import { useServices } from '../../../../hooks/useServices';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { selectSettings } from '../../../../redux/selectors/accountSelectors';
import {
  clearFields,
  EMPTY_QUICK_ADD_INPUT,
  setDue,
  setOverrides,
  setText,
} from '../../../../services/quickAdd/quickAddEdits';
import {
  previewQuickAdd,
  type QuickAddContext,
  type QuickAddInput,
  type QuickAddOverrides,
  type QuickAddPreview,
} from '../../../../services/quickAdd/quickAddPreview';
import type { LocalDateTime } from '../../../../services/schedules/localDates';

export interface QuickAdd {
  text: string;
  preview: QuickAddPreview;
  isSaving: boolean;
  errorText: string | null;
  setText(text: string): void;
  setDue(due: LocalDateTime): void;
  setOverrides(overrides: QuickAddOverrides): void;
  toggleAlternativeTime(): void;
  clearFields(fields: QuickAddField[]): void;
  saveTask(): void;
}

/** The state is local, so that typing renders nothing outside the card. */
export function useQuickAdd(): QuickAdd {
  const { platform, taskEditor } = useServices();
  const clock = useClock();
  const settings = useStoreSelector(selectSettings);
  const [input, setInput] = useState(EMPTY_QUICK_ADD_INPUT);
  // An error is shown only until the input that caused it changes.
  const [submittedInput, setSubmittedInput] = useState<QuickAddInput | null>(null);
  const saving = useAsyncAction();

  /** `clock.nowMs` can be a minute old, which would shorten "in 1 min". */
  function readContext(): QuickAddContext {
    return { now: platform.clock.getNow(), timezone: clock.timezone, settings };
  }

  async function createTask(): Promise<void> {
    const { draft } = previewQuickAdd(input, readContext());
    setSubmittedInput(input);
    if (findDraftErrorText(draft) !== null) {
      return;
    }
    await taskEditor.createTask(draft);
    setInput(EMPTY_QUICK_ADD_INPUT);
    Keyboard.dismiss();
    showToast(
      draft.dueAt === null
        ? 'Added without a due time'
        : `Reminder set for ${formatShortTime(draft.dueAt, clock)}`,
    );
  }

  const preview = previewQuickAdd(input, readContext());
  return {
    text: input.text,
    preview,
    isSaving: saving.isPending,
    errorText:
      input === submittedInput ? (findDraftErrorText(preview.draft) ?? saving.errorText) : null,
    setText: text => setInput(setText(input, text, readContext())),
    setDue: due => setInput(setDue(input, due, readContext())),
    setOverrides: overrides => setInput(setOverrides(input, overrides)),
    toggleAlternativeTime: () =>
      setInput(setOverrides(input, { usesAlternativeTime: !input.overrides.usesAlternativeTime })),
    clearFields: fields => setInput(clearFields(input, fields, readContext())),
    saveTask: () => saving.runAction(createTask),
  };
}

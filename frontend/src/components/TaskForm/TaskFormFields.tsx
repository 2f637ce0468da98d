import type { TaskDraft } from '@duebell/core';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { LEVEL_BADGES } from '../../constants/levels';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { HeadsUpRow } from '../DurationRow/HeadsUpRow';
import { NudgeRow } from '../DurationRow/NudgeRow';
import { ErrorText } from '../ErrorText/ErrorText';
import { EscalationTimeline } from '../EscalationTimeline/EscalationTimeline';
import { FieldGroup } from '../FieldGroup/FieldGroup';
import { LevelSheet } from '../LevelSheet/LevelSheet';
import { SheetRow } from '../SheetRow/SheetRow';
import { getDraftErrorText } from './draftErrorTexts';
import { ScheduleGroup } from './ScheduleGroup';
import { ScheduleSuggestion } from './ScheduleSuggestion';
import { buildStyles } from './TaskFormFields.styles';
import { TitleCard } from './TitleCard';
import type { TaskForm } from './useTaskForm';

interface TaskFormFieldsProps {
  form: TaskForm;
  /** The snooze of the task that is edited, which the timeline takes into account. */
  snoozeUntil?: string | null;
  isScheduleReadOnly?: boolean;
  /** For a new task, whose title has not been through quick add. */
  suggestsSchedule?: boolean;
  /** Called when a sheet applies a value and when a text input loses focus. */
  onEditEnd?: () => void;
}

/** Every field of a task, as cards for the content of a `ScreenFrame`. */
export function TaskFormFields({
  form,
  snoozeUntil,
  isScheduleReadOnly,
  suggestsSchedule,
  onEditEnd,
}: TaskFormFieldsProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { control } = form;
  // `useWatch` types every field as optional, but `useTaskForm` always provides all of them.
  const draft = useWatch({ control }) as TaskDraft;
  const dueError = useFormState({ control }).errors.dueAt;
  const levelBadge = LEVEL_BADGES[draft.level];

  function changeFields(fields: Partial<TaskDraft>): void {
    for (const [key, value] of Object.entries(fields)) {
      form.setValue(key as keyof TaskDraft, value, { shouldDirty: true });
    }
    form.trigger('dueAt');
    onEditEnd?.();
  }

  return (
    <>
      <TitleCard form={form} onEditEnd={onEditEnd} />
      {suggestsSchedule && <ScheduleSuggestion draft={draft} onApply={changeFields} />}
      <ScheduleGroup draft={draft} isReadOnly={isScheduleReadOnly} onChange={changeFields} />
      <ErrorText text={dueError && getDraftErrorText('dueAt', dueError.type)} />
      <FieldGroup label="How it escalates">
        <View>
          <View style={styles.timeline}>
            <EscalationTimeline task={{ ...draft, snoozeUntil }} />
          </View>
          <SheetRow
            icon={levelBadge.icon}
            label="Level"
            value={levelBadge.label}
            renderSheet={closeSheet => (
              <LevelSheet
                draft={draft}
                onChange={level => changeFields({ level })}
                onClose={closeSheet}
              />
            )}
          />
        </View>
        <HeadsUpRow
          valueMin={draft.headsUpMin}
          onChange={headsUpMin => changeFields({ headsUpMin })}
        />
        <NudgeRow valueMin={draft.nudgeMin} onChange={nudgeMin => changeFields({ nudgeMin })} />
      </FieldGroup>
    </>
  );
}

import type { Space } from '@duebell/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SPACE_ERROR_TEXTS } from '../../constants/spaceErrorTexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import { selectSettings } from '../../redux/selectors/accountSelectors';
import { ErrorText } from '../ErrorText/ErrorText';
import { PillButton } from '../PillButton/PillButton';
import { SegmentedControl } from '../SegmentedControl/SegmentedControl';
import { Sheet } from '../Sheet/Sheet';
import { AddSpaceField } from './AddSpaceField';
import { addSpaceFormSchema, type AddSpaceMode, type AddSpaceValues } from './addSpaceForm';

const MODE_SEGMENTS = [
  { value: 'create', label: 'Create' },
  { value: 'join', label: 'Join' },
] as const;

interface AddSpaceSheetProps {
  initialMode: AddSpaceMode;
  onAdd?: (space: Space) => void;
  onClose: () => void;
}

/** Creates or joins a space. A user without a display name enters one first. */
export function AddSpaceSheet({ initialMode, onAdd, onClose }: AddSpaceSheetProps): ReactElement {
  const { settingsEditor, spaces } = useServices();
  const savedDisplayName = useStoreSelector(state => selectSettings(state).displayName);
  const [asksForDisplayName] = useState(savedDisplayName === null);
  const { isPending, errorText, runAction } = useAsyncAction(SPACE_ERROR_TEXTS);
  const [submittedMode, setSubmittedMode] = useState<AddSpaceMode | null>(null);
  const { control, handleSubmit, setValue } = useForm<AddSpaceValues>({
    resolver: zodResolver(addSpaceFormSchema),
    defaultValues: { mode: initialMode, displayName: savedDisplayName ?? '' },
  });
  const mode = useWatch({ control, name: 'mode' });
  const modeFieldName = mode === 'create' ? 'name' : 'inviteCode';

  async function addSpace(values: AddSpaceValues): Promise<void> {
    setSubmittedMode(values.mode);
    if (asksForDisplayName) {
      await settingsEditor.updateSettings({ displayName: values.displayName });
    }
    const space =
      values.mode === 'create'
        ? await spaces.createSpace(values.name)
        : await spaces.joinSpace(values.inviteCode);
    onClose();
    onAdd?.(space);
  }

  const submitForm = handleSubmit(values => runAction(() => addSpace(values)));

  return (
    <Sheet
      title={mode === 'create' ? 'New space' : 'Join a space'}
      onClose={onClose}
      footer={
        <PillButton
          label={mode === 'create' ? 'Create space' : 'Join space'}
          isPending={isPending}
          onPress={submitForm}
        />
      }
    >
      <SegmentedControl
        segmentRole="tab"
        segments={MODE_SEGMENTS}
        selectedValue={mode}
        onSelect={selectedMode => setValue('mode', selectedMode)}
      />
      {asksForDisplayName && (
        <AddSpaceField control={control} name="displayName" autoFocus onSubmit={submitForm} />
      )}
      <AddSpaceField
        key={modeFieldName}
        control={control}
        name={modeFieldName}
        autoFocus={!asksForDisplayName}
        onSubmit={submitForm}
      />
      {mode === submittedMode && <ErrorText text={errorText} />}
    </Sheet>
  );
}

import { INVITE_CODE_LENGTH, MAX_DISPLAY_NAME_LENGTH, MAX_SPACE_NAME_LENGTH } from '@duebell/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { TextField } from '../TextField/TextField';
import type { AddSpaceValues } from './addSpaceForm';

const FIELDS = {
  displayName: {
    label: 'Your name',
    invalidText: 'Enter the name that the others will see.',
    maxLength: MAX_DISPLAY_NAME_LENGTH,
    autoCapitalize: 'words',
    autoComplete: 'name',
  },
  name: {
    label: 'Space name',
    invalidText: 'Give the space a name.',
    placeholder: 'Home, Flat 4, Design team',
    maxLength: MAX_SPACE_NAME_LENGTH,
  },
  inviteCode: {
    label: 'Invite code',
    invalidText: `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
    placeholder: 'ABCD-2345',
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
  },
} satisfies Record<string, TextInputProps & { label: string; invalidText: string }>;

interface AddSpaceFieldProps {
  control: Control<AddSpaceValues>;
  name: keyof typeof FIELDS;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function AddSpaceField({
  control,
  name,
  autoFocus,
  onSubmit,
}: AddSpaceFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { invalidText, ...inputProps } = FIELDS[name];
  return (
    <TextField
      {...inputProps}
      autoFocus={autoFocus}
      enterKeyHint="done"
      value={field.value ?? ''}
      errorText={fieldState.invalid ? invalidText : null}
      onChangeText={field.onChange}
      onSubmitEditing={() => onSubmit()}
    />
  );
}

import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@duebell/core';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../../components/AppText/AppText';
import { PillButton } from '../../../components/PillButton/PillButton';
import { Sheet } from '../../../components/Sheet/Sheet';
import { TextField } from '../../../components/TextField/TextField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { selectSettings } from '../../../redux/selectors/accountSelectors';

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { settingsEditor } = useServices();
  const savedName = useStoreSelector(state => selectSettings(state).displayName);
  const [text, setText] = useState(savedName ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { isPending, errorText, runAction } = useAsyncAction();
  const displayName = displayNameSchema.safeParse(text).data;

  function saveName(): void {
    setWasSubmitted(true);
    if (displayName !== undefined) {
      runAction(() => settingsEditor.updateSettings({ displayName }).then(onClose));
    }
  }

  return (
    <Sheet
      title="Your name"
      onClose={onClose}
      footer={<PillButton label="Save" isPending={isPending} onPress={saveName} />}
    >
      <AppText isMuted>People in your spaces see this name.</AppText>
      <TextField
        label="Name"
        value={text}
        errorText={wasSubmitted && displayName === undefined ? 'Enter your name.' : errorText}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}

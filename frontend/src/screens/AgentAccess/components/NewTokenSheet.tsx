import {
  AGENT_SCOPES,
  MAX_ACTIVE_AGENT_TOKEN_COUNT,
  MAX_AGENT_TOKEN_LABEL_LENGTH,
  type AgentScope,
  type AgentTokenRequest,
} from '@duebell/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { AppText } from '../../../components/AppText/AppText';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { PillButton } from '../../../components/PillButton/PillButton';
import { Sheet } from '../../../components/Sheet/Sheet';
import { SwitchRow } from '../../../components/SwitchRow/SwitchRow';
import { TextField } from '../../../components/TextField/TextField';
import type { ErrorTexts } from '../../../constants/errorTexts';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { SCOPE_LABELS } from '../scopeLabels';

const ERROR_TEXTS: ErrorTexts = {
  screen_lock_missing:
    Platform.OS === 'ios'
      ? "Your phone can't confirm it's you. Set a passcode in its Settings, then try again."
      : "Your phone can't confirm it's you. Set a screen lock in its Settings (a fingerprint on Android 10 or older), then try again.",
  device_authentication_failed: "We couldn't confirm it's you. Wait a moment and try again.",
  agent_token_limit_reached: `You have ${MAX_ACTIVE_AGENT_TOKEN_COUNT} tokens, which is the limit. Revoke one first.`,
};

interface NewTokenSheetProps {
  form: UseFormReturn<AgentTokenRequest>;
  onSubmit: (request: AgentTokenRequest) => Promise<void>;
  onClose: () => void;
}

export function NewTokenSheet({ form, onSubmit, onClose }: NewTokenSheetProps): ReactElement {
  const { isPending, errorText, runAction } = useAsyncAction(ERROR_TEXTS);
  const label = useController({ control: form.control, name: 'label' });
  const scopes = useController({ control: form.control, name: 'scopes' });

  function setScope(scope: AgentScope, isGranted: boolean): void {
    const otherScopes = scopes.field.value.filter(grantedScope => grantedScope !== scope);
    scopes.field.onChange(isGranted ? [...otherScopes, scope] : otherScopes);
  }

  const footer = (
    <>
      <ErrorText text={errorText} />
      <PillButton
        label="Create token"
        icon={Lock}
        isPending={isPending}
        onPress={form.handleSubmit(request => runAction(() => onSubmit(request)))}
      />
    </>
  );
  return (
    <Sheet title="New token" onClose={onClose} footer={footer}>
      <TextField
        label="Label"
        placeholder="Laptop assistant"
        maxLength={MAX_AGENT_TOKEN_LABEL_LENGTH}
        enterKeyHint="done"
        value={label.field.value}
        onChangeText={label.field.onChange}
        errorText={label.fieldState.error && 'Add a label, so you can tell your tokens apart.'}
      />
      <View>
        <AppText variant="detailStrong" isMuted>
          The assistant may
        </AppText>
        {AGENT_SCOPES.map(scope => (
          <SwitchRow
            key={scope}
            icon={SCOPE_LABELS[scope].icon}
            label={SCOPE_LABELS[scope].description}
            isOn={scopes.field.value.includes(scope)}
            onChange={isOn => setScope(scope, isOn)}
          />
        ))}
        <ErrorText text={scopes.fieldState.error && 'Turn on at least one.'} />
      </View>
    </Sheet>
  );
}

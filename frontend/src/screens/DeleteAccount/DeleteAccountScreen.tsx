import Bot from 'lucide-react-native/icons/bot';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Unlink from 'lucide-react-native/icons/unlink';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText/AppText';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { FieldGroup } from '../../components/FieldGroup/FieldGroup';
import { IconList } from '../../components/IconList/IconList';
import { PillButton } from '../../components/PillButton/PillButton';
import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';
import { TextField } from '../../components/TextField/TextField';
import { SIGN_IN_ERROR_TEXTS } from '../../constants/signInErrorTexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { deleteAccount } from '../../services/account/deleteAccount';

const CONFIRMATION_WORD = 'DELETE';

const REMOVED_DATA = [
  { icon: ListChecks, text: 'Your reminders, their history and your settings' },
  { icon: UsersRound, text: 'Your requests, activity and space memberships' },
  { icon: Bot, text: 'Your assistant tokens' },
  { icon: Unlink, text: 'Your name, email and sign-in link' },
];

const ERROR_TEXTS = {
  ...SIGN_IN_ERROR_TEXTS,
  prompt_cancelled: 'Sign-in was cancelled, so nothing was deleted.',
  identity_mismatch: "That's a different account. Sign in with the one you want to delete.",
};

export function DeleteAccountScreen(): ReactElement {
  const services = useServices();
  const [confirmationText, setConfirmationText] = useState('');
  const { isPending, errorText, runAction } = useAsyncAction(ERROR_TEXTS);

  const footer = (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setConfirmationText}
      />
      <ErrorText text={errorText} />
      <PillButton
        label="Delete my account"
        variant="danger"
        isDisabled={confirmationText.trim() !== CONFIRMATION_WORD}
        isPending={isPending}
        onPress={() => runAction(() => deleteAccount(services))}
      />
    </>
  );
  return (
    <ScreenFrame title="Delete Account" footer={footer}>
      <AppText variant="strong">
        This can't be undone. You'll sign in once more to confirm it's you.
      </AppText>
      <FieldGroup label="What will be removed">
        <IconList items={REMOVED_DATA} tone="danger" />
      </FieldGroup>
      <AppText isMuted>
        A space you own passes to the member who joined first, or is deleted if nobody else is in
        it. Tasks that others accepted from you stay with them, without your name.
      </AppText>
      <AppText isMuted>To keep a copy, use Export my data in Settings first.</AppText>
    </ScreenFrame>
  );
}

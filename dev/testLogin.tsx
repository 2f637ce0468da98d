import type { ReactElement } from 'react';

import { PillButton } from '../frontend/src/components/PillButton/PillButton';
import { TextField } from '../frontend/src/components/TextField/TextField';
import type { PlatformSignIn, SignInButtonProps } from '../frontend/src/platform/signIn';

let userName = 'Sam';

function TestLoginForm({ onPress }: SignInButtonProps): ReactElement {
  return (
    <>
      <TextField
        label="Test user"
        defaultValue={userName}
        autoCorrect={false}
        onChangeText={text => {
          userName = text.trim();
        }}
        onSubmitEditing={() => onPress()}
      />
      <PillButton label="Sign in as test user" onPress={onPress} />
    </>
  );
}

/** Replaces Apple's and Google's sign-in. `FakeIdentityProvider` accepts its credential. */
export const testLogin: PlatformSignIn = {
  SignInButton: TestLoginForm,
  requestCredential: async () =>
    userName === ''
      ? null
      : {
          provider: 'apple',
          identityToken: `test:${userName.toLowerCase()}`,
          displayName: userName,
        },
};

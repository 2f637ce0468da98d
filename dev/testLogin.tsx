import type { Credential } from '@duebell/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useEffect, useState, type ReactElement } from 'react';

import { PillButton } from '../frontend/src/components/PillButton/PillButton';
import { TextField } from '../frontend/src/components/TextField/TextField';
import type { PlatformSignIn, SignInButtonProps } from '../frontend/src/platform/signIn';

const DEFAULT_USER_NAME = 'Sam';
const USER_NAME_KEY = 'userName';

/** Keeps the last name across a reload, so that Delete Account re-authenticates as the same user. */
const storage = createAsyncStorage('duebell-test-login');

/** Null until the form has been shown. */
let typedUserName: string | null = null;

function TestLoginForm({ onPress }: SignInButtonProps): ReactElement {
  const [text, setText] = useState(typedUserName ?? DEFAULT_USER_NAME);
  useEffect(() => {
    typedUserName = text.trim();
  }, [text]);
  return (
    <>
      <TextField
        label="Test user"
        value={text}
        autoCorrect={false}
        onChangeText={setText}
        onSubmitEditing={() => onPress()}
      />
      <PillButton label="Sign in as test user" onPress={onPress} />
    </>
  );
}

async function requestCredential(): Promise<Credential | null> {
  const userName = typedUserName ?? (await storage.getItem(USER_NAME_KEY));
  if (!userName) {
    return null;
  }
  await storage.setItem(USER_NAME_KEY, userName);
  return {
    provider: 'apple',
    identityToken: `test:${userName.toLowerCase()}`,
    displayName: userName,
  };
}

/** Replaces Apple's and Google's sign-in. `FakeIdentityProvider` accepts its credential. */
export const testLogin: PlatformSignIn = { SignInButton: TestLoginForm, requestCredential };

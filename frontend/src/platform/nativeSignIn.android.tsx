import type { Credential } from '@duebell/core';
import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Config from 'react-native-config';

import type { PlatformSignIn, SignInButtonProps } from './signIn';

const styles = StyleSheet.create({ button: { width: '100%', height: 56 } });

function WideGoogleButton({ isDarkTheme, onPress }: SignInButtonProps): ReactElement {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={isDarkTheme ? GoogleSigninButton.Color.Dark : GoogleSigninButton.Color.Light}
      style={styles.button}
      onPress={onPress}
    />
  );
}

async function requestCredential(): Promise<Credential | null> {
  GoogleSignin.configure({
    webClientId: Config.GOOGLE_WEB_CLIENT_ID,
    // The server needs a refresh token to revoke the link when the account is deleted.
    offlineAccess: true,
    forceCodeForRefreshToken: true,
  });
  await GoogleSignin.hasPlayServices();
  // Without this, Google returns the previous account and shows no account chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  const { idToken, serverAuthCode, user } = response.data;
  if (idToken === null) {
    throw new Error('the Google sign-in response has no idToken');
  }
  return {
    provider: 'google',
    identityToken: idToken,
    authorizationCode: serverAuthCode ?? undefined,
    displayName: user.givenName ?? user.name ?? undefined,
  };
}

export const signInAdapter: PlatformSignIn = { SignInButton: WideGoogleButton, requestCredential };

import type { Credential } from '@duebell/core';
import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PlatformSignIn, SignInButtonProps } from './signIn';

const BUTTON_HEIGHT = 50;

const styles = StyleSheet.create({ button: { width: '100%', height: BUTTON_HEIGHT } });

function AppleSignInButton({ isDarkTheme, onPress }: SignInButtonProps): ReactElement {
  return (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={isDarkTheme ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={styles.button}
      onPress={onPress}
    />
  );
}

function ignoreCancellation(error: { code?: string }): null {
  if (error.code !== appleAuth.Error.CANCELED) {
    throw error;
  }
  return null;
}

async function requestCredential(): Promise<Credential | null> {
  const response = await appleAuth
    .performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // The library's README advises putting FULL_NAME first.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    })
    .catch(ignoreCancellation);
  if (response === null) {
    return null;
  }
  if (response.identityToken === null) {
    throw new Error('the Apple sign-in response has no identityToken');
  }
  return {
    provider: 'apple',
    identityToken: response.identityToken,
    authorizationCode: response.authorizationCode ?? undefined,
    nonce: response.nonce,
    // Apple sends the name only on the first sign-in.
    displayName: response.fullName?.givenName ?? undefined,
  };
}

export const signInAdapter: PlatformSignIn = { SignInButton: AppleSignInButton, requestCredential };

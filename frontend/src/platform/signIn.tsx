import type { Credential } from '@duebell/core';
import type { ComponentType } from 'react';

export interface SignInButtonProps {
  onPress: () => void;
}

export interface PlatformSignIn {
  /** The provider's own button. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** Shows the provider's prompt. Resolves to null if the user cancels it. */
  requestCredential(): Promise<Credential | null>;
}

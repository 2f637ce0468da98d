import type { Credential } from '@duebell/core';
import type { ComponentType } from 'react';

export interface SignInButtonProps {
  isDarkTheme: boolean;
  onPress: () => void;
}

/**
 * The adapters are nativeSignIn.ios.tsx (Apple) and nativeSignIn.android.tsx (Google). Each library
 * reads its native module on import, so a bundle must contain only its own platform's.
 */
export interface PlatformSignIn {
  /** The provider's own button. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** Shows the provider's prompt. Resolves to null if the user cancels it. */
  requestCredential(): Promise<Credential | null>;
}

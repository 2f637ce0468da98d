import { PillButton } from '../../frontend/src/components/PillButton/PillButton';
import type { PlatformSignIn } from '../../frontend/src/platform/signIn';
import type { TestDevice } from './TestDevice';

/** Gives `device` a "Sign in" button, and `requestCredential` as the provider's prompt. */
export function setSignInPrompt(
  device: TestDevice,
  requestCredential: PlatformSignIn['requestCredential'],
) {
  Object.assign(device.platform.signIn, {
    SignInButton: ({ onPress }) => <PillButton label="Sign in" onPress={() => void onPress()} />,
    requestCredential,
  });
}

/** Returns a prompt in which the user chooses the account `subject`. */
export function chooseAccount(subject: string): PlatformSignIn['requestCredential'] {
  return async () => ({ provider: 'apple', identityToken: `test:${subject}` });
}

import type { Credential } from '@duebell/core';

import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';

/** Shows the provider's prompt. Rejects with "offline", "prompt_cancelled" or "prompt_failed". */
export async function requestCredential({
  platform,
  store,
  reportError,
}: ServiceContext): Promise<Credential> {
  if (!store.getState().connection.hasNetwork) {
    throw new ServiceError('offline', 'the device has no network connection');
  }
  const credential = await platform.signIn.requestCredential().catch(error => {
    reportError(error);
    throw new ServiceError('prompt_failed', 'the sign-in library returned an error');
  });
  if (credential === null) {
    throw new ServiceError('prompt_cancelled', 'the user cancelled the sign-in prompt');
  }
  return credential;
}

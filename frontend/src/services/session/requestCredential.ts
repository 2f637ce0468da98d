import type { Credential } from '@duebell/core';

import { assertHasNetwork } from '../api/httpClient';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';

/** Shows the provider's prompt. Rejects with "offline", "prompt_cancelled" or "prompt_failed". */
export async function requestCredential({
  platform,
  store,
  reportError,
}: ServiceContext): Promise<Credential> {
  assertHasNetwork(store);
  const credential = await platform.signIn.requestCredential().catch(error => {
    reportError(error);
    throw new ServiceError('prompt_failed', 'the sign-in library returned an error');
  });
  if (credential === null) {
    throw new ServiceError('prompt_cancelled', 'the user cancelled the sign-in prompt');
  }
  return credential;
}

import { SECOND_MS } from '@duebell/core';

import { accountDeleted } from '../../redux/slices/accountDeletionSlice';
import type { AppServices } from '../appServices';
import { requestCredential } from '../session/requestCredential';

/** The server makes up to three requests to the identity provider before it replies. */
const DELETION_TIMEOUT_MS = 30 * SECOND_MS;

/** Re-authenticates, deletes the account on the server, and then erases the local data. */
export async function deleteAccount(services: AppServices): Promise<void> {
  const { session, store } = services;
  const credential = await requestCredential(services);
  const { status } = await session.http.delete('/account', {
    data: credential,
    timeout: DELETION_TIMEOUT_MS,
  });
  store.dispatch(accountDeleted(status === 202 ? 'inProgress' : 'completed'));
  await session.clearLocalData();
}

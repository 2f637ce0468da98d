/** The device's side of the outbox gateway. The synchronizer calls it, so it also runs headless. */
import type { PushPage } from '@duebell/core';
import type { AxiosInstance } from 'axios';
import uuid from 'react-native-uuid';

import { formatEventText } from '../../format/sharedText';
import { selectUserId } from '../../redux/selectors/accountSelectors';
import { showSharedNotification } from '../alerts/sharedNotification';
import type { ServiceContext } from '../serviceContext';
import { STORED_PUSH_CURSOR } from '../storage/storageFormat';
import { readStoredValue, writeStoredValue } from '../storage/storedValues';

const TITLE_BY_EVENT_TYPE = {
  assigned: 'New request',
  accepted: 'Request accepted',
  declined: 'Request declined',
  done: 'Done',
  missed: 'Missed',
};

export async function readPushCursor({ platform }: ServiceContext): Promise<number> {
  return (await readStoredValue(platform.storage, STORED_PUSH_CURSOR)) ?? 0;
}

/** No vendor issues the token, so the device generates it. It ends with the session. */
export async function registerPushToken(http: AxiosInstance): Promise<void> {
  await http.put('/account/push-token', { token: uuid.v4() });
}

/**
 * Requires the storage lock. The cursor is written last, so an interruption loses no push, and
 * one that is received again replaces its own notification.
 */
export async function showPushes(
  context: ServiceContext,
  { pushes, pushCursor }: PushPage,
): Promise<void> {
  const userId = selectUserId(context.store.getState());
  for (const push of pushes) {
    await showSharedNotification(context, {
      id: push.id,
      title: TITLE_BY_EVENT_TYPE[push.type],
      body: formatEventText(push, userId),
    });
  }
  if (pushCursor !== (await readPushCursor(context))) {
    await writeStoredValue(context.platform.storage, STORED_PUSH_CURSOR, pushCursor);
  }
}

import { MINUTE_MS } from '@duebell/core';

import type { AppServices } from '../appServices';

const EXPORT_TIMEOUT_MS = MINUTE_MS;

/** Sends the unsynced edits, downloads all of the user's data, and opens the share sheet with it. */
export async function exportAccount({
  platform,
  session,
  synchronizer,
}: AppServices): Promise<void> {
  await synchronizer.requestSync();
  const { data } = await session.http.get('/account/export', { timeout: EXPORT_TIMEOUT_MS });
  await platform.shareSheet.shareJsonFile('duebell-export', JSON.stringify(data, null, 2));
}

import { getLatestTimestamp, settingsChangesSchema, type SettingsChanges } from '@duebell/core';

import { selectUserId } from '../../redux/selectors/accountSelectors';
import { pendingSettingsChanged } from '../../redux/slices/accountSlice';
import type { ServiceContext } from '../serviceContext';
import { STORED_PENDING_SETTINGS, STORED_REPORTED_TIMEZONE } from '../storage/storageFormat';
import { readStoredValue, writeStoredValue } from '../storage/storedValues';

export interface SettingsEditor {
  /** Resolves once `changes` are in storage. Pass `quietStart` and `quietEnd` together. */
  updateSettings(changes: SettingsChanges): Promise<void>;
  /**
   * Queues the device's timezone if it changed since the last report. Comparing with the server's
   * value instead would make two devices in different zones overwrite each other without end.
   */
  reportTimezone(): Promise<void>;
}

export function createSettingsEditor({
  platform,
  store,
  withStorageLock,
}: ServiceContext): SettingsEditor {
  const { clock, storage } = platform;

  async function queueChanges(changes: SettingsChanges): Promise<void> {
    const { user, pendingSettings } = store.getState().account;
    // A change must beat the values that it was based on, even if the device's clock is behind.
    const updatedAt = Object.values({ ...user?.fieldUpdatedAt }).reduce(
      getLatestTimestamp,
      clock.getNow().toISOString(),
    );
    const update = {
      changes: settingsChangesSchema.parse({ ...pendingSettings?.changes, ...changes }),
      fieldUpdatedAt: {
        ...pendingSettings?.fieldUpdatedAt,
        ...Object.fromEntries(Object.keys(changes).map(key => [key, updatedAt])),
      },
    };
    await writeStoredValue(storage, STORED_PENDING_SETTINGS, update);
    store.dispatch(pendingSettingsChanged(update));
  }

  async function queueTimezoneIfChanged(): Promise<void> {
    const timezone = clock.getTimezone();
    const hasUser = selectUserId(store.getState()) !== null;
    if (hasUser && timezone !== (await readStoredValue(storage, STORED_REPORTED_TIMEZONE))) {
      await queueChanges({ timezone });
      await writeStoredValue(storage, STORED_REPORTED_TIMEZONE, timezone);
    }
  }

  return {
    updateSettings: changes => withStorageLock(() => queueChanges(changes)),
    reportTimezone: () => withStorageLock(queueTimezoneIfChanged),
  };
}

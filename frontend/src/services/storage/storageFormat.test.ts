import { expect, it, onTestFinished } from 'vitest';

import { FakeClock } from '../../../../dev/FakeClock';
import { openApp } from '../../../../dev/testing/deviceAlerts';
import { TestDevice } from '../../../../dev/testing/TestDevice';
import { selectSettings } from '../../redux/selectors/accountSelectors';
// Phones hold data in this form, so never edit the file. A new format version gets its own file.
import snapshot from './snapshots/formatVersion1.json';
import {
  STORED_LAST_SEQUENCE_NUMBER,
  STORED_PUSH_CURSOR,
  STORED_REPORTED_TIMEZONE,
} from './storageFormat';
import { readStoredValue } from './storedValues';

/** Starts an offline phone one minute after the time of the snapshot's alarm. */
async function startDeviceFromSnapshot() {
  const clock = new FakeClock('2027-01-08T09:21:00.000Z', 'Europe/Berlin');
  const device = new TestDevice(
    { url: 'http://localhost', clock },
    { os: 'ios', permissionStatuses: { alarmKit: 'unavailable' } },
  );
  device.platform.connectivity.setHasNetwork(false);
  for (const [key, value] of Object.entries(snapshot)) {
    device.platform.storage.values.set(key, JSON.stringify(value));
  }
  await openApp(device);
  onTestFinished(() => device.killApp());
  return device;
}

it('loads every key of format version 1', async () => {
  const device = await startDeviceFromSnapshot();

  const { storage } = device.platform;
  expect({
    ...device.getState(),
    tasks: device.listTasks().toSorted((a, b) => a.title.localeCompare(b.title)),
    settings: selectSettings(device.getState()),
    lastSequenceNumber: await readStoredValue(storage, STORED_LAST_SEQUENCE_NUMBER),
    pushCursor: await readStoredValue(storage, STORED_PUSH_CURSOR),
    reportedTimezone: await readStoredValue(storage, STORED_REPORTED_TIMEZONE),
  }).toMatchObject({
    account: { sessionStatus: 'signedIn', user: snapshot.user },
    taskQueue: { cursor: snapshot.cursor, rejectedEdits: snapshot.rejectedEdits },
    shared: snapshot.sharedContent,
    alerts: { ringingAlarms: [{ title: 'Take tablets' }] },
    tasks: [
      { title: 'Call the bank', status: 'done', dueAt: '2027-01-07T15:00:00.000Z' },
      { title: 'Take tablets', status: 'open', rrule: 'FREQ=DAILY' },
    ],
    settings: { theme: 'dark' },
    lastSequenceNumber: snapshot.lastSequenceNumber,
    pushCursor: snapshot.pushCursor,
    reportedTimezone: snapshot.reportedTimezone,
  });
});

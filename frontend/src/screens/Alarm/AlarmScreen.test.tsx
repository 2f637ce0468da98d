import { render, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  advanceDeviceTo,
  createTaskDueAt,
  isAlarmSounding,
  closeApp,
  openApp,
} from '../../../../dev/testing/deviceAlerts';
import { pressButton, renderApp, startDevice } from '../../../../dev/testing/renderApp';
import {
  addReminder,
  advanceAppTo,
  renderOfflineDevice,
} from '../../../../dev/testing/renderedAlerts';
import type { SignedInDeviceOptions } from '../../../../dev/testing/TestDevice';
import { LockScreenAlarmApp } from '../../LockScreenAlarmApp';

/** The permissions with which the app, and not the OS, loops the sound. */
const APP_SOUND_STATUSES =
  Platform.OS === 'ios' ? { alarmKit: 'unavailable' } : { notifications: 'denied' };

async function renderRingingAlarm(
  permissionStatuses: SignedInDeviceOptions['permissionStatuses'] = {},
) {
  const device = await renderOfflineDevice();
  Object.assign(device.platform.permissions.statuses, permissionStatuses);
  device.platform.permissions.isSilentMode = true;
  await addReminder('take tablets in 5 min !!');
  await advanceAppTo(device, '10:30');
  return device;
}

async function renderSimultaneousAlarms() {
  const device = await renderOfflineDevice();
  await addReminder('take tablets in 5 min !!');
  await addReminder('feed the cat in 5 min !!');
  await advanceAppTo(device, '10:30');
  return device;
}

async function startAppWhileRinging() {
  const device = await startDevice();
  device.platform.connectivity.setHasNetwork(false);
  await createTaskDueAt(device, '10:20', { title: 'take tablets', level: 'breakthrough' });
  await closeApp(device);
  await advanceDeviceTo(device, '10:30');
  await openApp(device);
  return device;
}

function getAlarmScreen() {
  return screen.getByLabelText('Alarm');
}

describe.each([
  ['the OS', {}],
  ['the app', APP_SOUND_STATUSES],
])('with the sound played by %s', (_source, permissionStatuses) => {
  it('acceptance check 4: the alarm fills the screen at the first nudge time', async () => {
    await renderRingingAlarm(permissionStatuses);

    expect(getAlarmScreen()).toHaveTextContent(/take tablets.*10 min overdue.*Due at 10:20/);
  });

  it('acceptance check 4: the sound continues in silent mode', async () => {
    const device = await renderRingingAlarm(permissionStatuses);

    await advanceAppTo(device, '10:57');

    expect(isAlarmSounding(device)).toBe(true);
  });

  it('acceptance check 4: Done stops the alarm and marks the task done', async () => {
    const device = await renderRingingAlarm(permissionStatuses);

    await pressButton('Done');

    expect(isAlarmSounding(device)).toBe(false);
    expect(screen.queryByLabelText('Alarm')).toBeNull();
    expect(screen.getByRole('checkbox', { name: 'take tablets' })).toBeChecked();
  });
});

describe('AlarmScreen', () => {
  it('returns 10 minutes after Snooze', async () => {
    const device = await renderRingingAlarm();
    await advanceAppTo(device, '10:33');

    await pressButton('Snooze 10 min');

    await advanceAppTo(device, '10:42');
    expect(screen.queryByLabelText('Alarm')).toBeNull();
    await advanceAppTo(device, '10:43');
    expect(getAlarmScreen()).toBeOnTheScreen();
  });

  it('stops the sound and shows the task after Open', async () => {
    const device = await renderRingingAlarm();

    await pressButton('Open');

    expect(isAlarmSounding(device)).toBe(false);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('take tablets');
  });

  it('closes a sheet that would cover the task after Open', async () => {
    const device = await renderOfflineDevice();
    await addReminder('take tablets in 5 min !!');
    await pressButton('Settings');
    await pressButton(/^Heads-up/);
    await advanceAppTo(device, '10:30');

    await pressButton('Open');

    // A Modal covers the window even if the screen that owns it is hidden.
    expect(screen.queryByLabelText('Minutes', { includeHiddenElements: true })).toBeNull();
  });

  it('confirms the end of the snooze', async () => {
    await renderRingingAlarm();

    await pressButton('Snooze 10 min');

    expect(screen.getByText('Snoozed until 10:40')).toBeOnTheScreen();
  });

  it('stays open with a message if Done cannot be stored', async () => {
    const device = await renderRingingAlarm();
    device.platform.storage.failsWrites = true;

    await pressButton('Done');

    expect(within(getAlarmScreen()).getByRole('alert')).toHaveTextContent(/didn't work/);
  });

  it('shows simultaneous alarms one after another', async () => {
    const device = await renderSimultaneousAlarms();

    await pressButton('Done');
    await advanceAppTo(device, '10:31');
    await pressButton('Done');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('keeps a double tap from answering the next alarm', async () => {
    await renderSimultaneousAlarms();

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  it('offers Undo after Done', async () => {
    await renderRingingAlarm();
    await pressButton('Done');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'take tablets' })).not.toBeChecked();
  });

  it('is shown on a cold start while an alarm rings', async () => {
    await renderApp(await startAppWhileRinging());

    expect(getAlarmScreen()).toHaveTextContent(/take tablets/);
  });

  it('is shown by "Try the alarm"', async () => {
    const device = await renderOfflineDevice();
    await pressButton('Settings');

    await pressButton(/^Try the alarm/);
    await advanceAppTo(device, '10:16');

    expect(getAlarmScreen()).toHaveTextContent(/Test alarm/);
  });
});

describe('after a render error in a screen', () => {
  // React logs the error that the boundary catches.
  let errorLogSpy: jest.SpyInstance;
  beforeEach(() => {
    errorLogSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => errorLogSpy.mockRestore());

  it('the alarm is still shown', async () => {
    const device = await renderOfflineDevice();
    await addReminder('take tablets in 5 min !!');
    // Without a picker, the quiet-hours sheet throws while it renders.
    Object.assign(device.services.platform, { dateTimePicker: undefined });
    await pressButton('Settings');
    await pressButton(/^From and until/);
    await screen.findByText(/^Something went wrong/);

    await advanceAppTo(device, '10:30');

    expect(getAlarmScreen()).toHaveTextContent(/take tablets/);
  });
});

describe('LockScreenAlarmApp', () => {
  it('completes the task without unlocking', async () => {
    const device = await startAppWhileRinging();
    render(<LockScreenAlarmApp services={device.services} />);

    await pressButton('Done');

    expect(device.getState().taskQueue.pendingMutations.at(-1).type).toBe('complete');
    expect(device.platform.alarm.openAppCount).toBe(0);
  });

  it('asks to unlock for Open', async () => {
    const device = await startAppWhileRinging();
    render(<LockScreenAlarmApp services={device.services} />);

    await pressButton('Open');

    expect(device.platform.alarm.openAppCount).toBe(1);
  });
});

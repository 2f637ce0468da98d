import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  NEW_INSTALLATION_STATUSES,
  type FakePermissionStatuses,
} from '../../../../dev/FakePermissions';
import { pressButton, pressControl } from '../../../../dev/testing/renderApp';
import {
  addReminder,
  advanceAppTo,
  renderOfflineDevice,
} from '../../../../dev/testing/renderedAlerts';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const IS_IOS = Platform.OS === 'ios';
const STEP_COUNT = IS_IOS ? 2 : 4;

/** Each permission's name, its row in Settings and its system page. */
const PERMISSION_ROWS = IS_IOS
  ? [
      ['notifications', 'Notifications', 'app'],
      ['sounds', 'Sounds', 'app'],
      ['alarmKit', 'Alarms', 'app'],
      ['timeSensitive', 'Time-sensitive alerts', 'app'],
      ['criticalAlerts', 'Critical alerts', 'app'],
    ]
  : [
      ['notifications', 'Notifications', 'notifications'],
      ['channels', 'Alert categories', 'notifications'],
      ['exactAlarms', 'On-time alerts', 'exactAlarms'],
      ['fullScreen', 'Full-screen alarms', 'fullScreen'],
      ['battery', 'Background use', 'battery'],
    ];

function renderNewInstallation() {
  return renderOfflineDevice({ permissionStatuses: NEW_INSTALLATION_STATUSES });
}

async function returnFromSystemSettings(
  device: TestDevice,
  changes: Partial<FakePermissionStatuses>,
) {
  Object.assign(device.platform.permissions.statuses, changes);
  await act(async () => device.platform.appLifecycle.setForeground(true));
}

describe('the permission steps on first sign-in', () => {
  it('ask for notifications and critical alerts only after Allow', async () => {
    const { statuses } = (await renderNewInstallation()).platform.permissions;
    expect(statuses.notifications).toBe('notDetermined');

    await pressButton('Allow');

    expect(statuses).toMatchObject({ notifications: 'granted', criticalAlerts: 'granted' });
  });

  it('continue after a refusal', async () => {
    const device = await renderNewInstallation();
    device.platform.permissions.promptAnswer = 'denied';

    await pressButton('Allow');

    expect(screen.getByText(`Step 2 of ${STEP_COUNT}`)).toBeOnTheScreen();
  });

  it('lead to Home after a permission is granted in the system settings', async () => {
    const name = IS_IOS ? 'alarmKit' : 'battery';
    const device = await renderOfflineDevice({ permissionStatuses: { [name]: 'denied' } });

    await pressButton('Open settings');
    await returnFromSystemSettings(device, { [name]: 'granted' });
    await pressButton('Continue');

    expect(screen.getByLabelText('Quick add')).toBeOnTheScreen();
  });

  it('lead to Home with the banner when all are skipped', async () => {
    await renderNewInstallation();

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await pressButton('Not now');
    }

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});

describe('with notifications denied', () => {
  it('the banner stays until they are allowed', async () => {
    const device = await renderOfflineDevice();
    await returnFromSystemSettings(device, { notifications: 'denied' });
    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();

    await returnFromSystemSettings(device, { notifications: 'granted' });

    expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  });

  it('the banner is also on the Shared tab', async () => {
    const device = await renderOfflineDevice();
    await returnFromSystemSettings(device, { notifications: 'denied' });

    await pressControl('tab', 'Shared');

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  it('the open app shows the alert itself', async () => {
    const device = await renderOfflineDevice();
    await returnFromSystemSettings(device, { notifications: 'denied' });
    await addReminder('stretch in 5 min');

    await advanceAppTo(device, '10:20');

    expect(screen.getByText('stretch: Due now')).toBeOnTheScreen();
  });
});

describe('the permission panel in Settings', () => {
  it.each(PERMISSION_ROWS)(
    'links denied %s to its system page',
    async (name, label, expectedPage) => {
      const device = await renderOfflineDevice();
      await pressButton('Settings');
      await returnFromSystemSettings(device, { [name]: 'denied' });

      await pressButton(new RegExp(`^${label}`));

      expect(device.platform.permissions.openedPages).toEqual([expectedPage]);
    },
  );
});

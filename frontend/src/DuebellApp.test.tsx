import { act, screen } from '@testing-library/react-native';

import {
  advanceDeviceTo,
  closeApp,
  createTaskDueAt,
  describeDeliveries,
  listDueDeliveryTimes,
  openApp,
  pressLatestNotification,
} from '../../dev/testing/deviceAlerts';
import { pressButton, pressControl, renderApp, startDevice } from '../../dev/testing/renderApp';
import {
  addReminder,
  advanceAppTo,
  renderOfflineDevice,
  tapLatestNotification,
} from '../../dev/testing/renderedAlerts';
import { selectCurrentTasks } from './redux/selectors/taskSelectors';
import { showSharedNotification } from './services/alerts/sharedNotification';

describe('escalation', () => {
  it('acceptance check 2: a heads-up arrives 15 min before the due alert', async () => {
    const device = await renderOfflineDevice();
    await addReminder('send the invoice in 20 min');

    await advanceAppTo(device, '10:35');

    expect(describeDeliveries(device)).toEqual([
      '10:20 Coming up at 10:35, in 15 min',
      '10:35 Due now',
    ]);
  });

  it('acceptance check 3: nudges arrive at +10, +20 and +30 min, then every 5 min', async () => {
    const device = await renderOfflineDevice();
    await addReminder('send the invoice at 11am');

    await advanceAppTo(device, '12:00');

    expect(describeDeliveries(device).slice(2)).toEqual([
      '11:10 Still to do · 10 min overdue',
      '11:20 Still to do · 20 min overdue',
      '11:30 Still to do · 30 min overdue',
      '11:35 Do it now · 35 min overdue',
      '11:40 Do it now · 40 min overdue',
      '11:45 Do it now · 45 min overdue',
      '11:50 Do it now · 50 min overdue',
      '11:55 Do it now · 55 min overdue',
      '12:00 Do it now · 1 h overdue',
    ]);
  });

  it('acceptance check 5: a gentle task due at 23:00 gives no alert until 07:00', async () => {
    const device = await renderOfflineDevice();
    await act(() => createTaskDueAt(device, '23:00', { level: 'gentle' }));
    await pressButton('Settings');
    await pressControl('switch', 'Quiet hours');

    await advanceAppTo(device, '2027-01-08T08:00');

    expect(describeDeliveries(device)).toEqual(['07:00 Quiet hours are over · 8 h overdue']);
  });

  it('acceptance check 10: a daily 08:00 task fires at 08:00 on both sides of a DST change', async () => {
    const device = await renderOfflineDevice({ now: '2027-03-27T06:50:00.000Z' });
    await addReminder('vitamins every day at 8am');

    for (const localDate of ['2027-03-27', '2027-03-28']) {
      await advanceAppTo(device, `${localDate}T08:01`);
      await tapLatestNotification(device);
      await pressButton('Complete');
    }

    expect(listDueDeliveryTimes(device)).toEqual(['2027-03-27T08:00', '2027-03-28T08:00']);
    const statuses = selectCurrentTasks(device.getState()).map(({ status }) => status);
    expect(statuses).toEqual(['done', 'done', 'open']);
  });
});

describe('a tapped notification', () => {
  it('opens its task on a cold start', async () => {
    const device = await startDevice();
    device.platform.connectivity.setHasNetwork(false);
    await createTaskDueAt(device, '18:00', { title: 'Water the plants' });
    await createTaskDueAt(device, '10:20', { title: 'Call the bank' });
    await closeApp(device);
    await advanceDeviceTo(device, '10:20');

    pressLatestNotification(device);
    await openApp(device);
    await renderApp(device);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Call the bank');
  });

  it('opens the Shared tab if it is about a shared task', async () => {
    const device = await renderOfflineDevice();
    await pressButton('Settings');
    await showSharedNotification(device.services, {
      id: 'event',
      title: 'Alex',
      body: 'Paid rent',
    });

    await tapLatestNotification(device);

    expect(screen.getByRole('tab', { name: /^Shared/ })).toBeSelected();
  });
});

import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pickTime } from '../../../../dev/testing/pickDateTime';
import { pressButton, pressControl } from '../../../../dev/testing/renderApp';
import { renderOfflineApp } from '../../../../dev/testing/taskRows';
import { DARK_PALETTE } from '../../constants/palette';
import { selectSettings } from '../../redux/selectors/accountSelectors';

async function openSettingsOffline() {
  const device = await renderOfflineApp();
  await pressButton('Settings');
  return device;
}

describe('quiet hours', () => {
  it('selects every day when first turned on', async () => {
    const device = await openSettingsOffline();

    await pressControl('switch', 'Quiet hours');

    expect(selectSettings(device.getState()).quietDays).toHaveLength(7);
  });

  it('restores the selected days when turned off and on again', async () => {
    const device = await openSettingsOffline();
    await pressControl('checkbox', 'Friday');

    await pressControl('switch', 'Quiet hours');
    await pressControl('switch', 'Quiet hours');

    expect(selectSettings(device.getState()).quietDays).toEqual([5]);
  });

  it('saves new start and end times', async () => {
    const device = await openSettingsOffline();
    await pressButton(/^From and until/);

    await pickTime(device, 'From', '23:30');
    await pickTime(device, 'Until', '06:15');
    await pressButton('Save');

    expect(screen.getByText('23:30 – 06:15')).toBeOnTheScreen();
  });

  it('refuses equal start and end times', async () => {
    const device = await openSettingsOffline();
    await pressButton(/^From and until/);

    await pickTime(device, 'Until', '22:00');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose two different times.');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('announces the refusal to a screen reader', async () => {
    const device = await openSettingsOffline();
    await pressButton(/^From and until/);
    const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pickTime(device, 'Until', '22:00');

    expect(announceText).toHaveBeenCalledWith('Choose two different times.');
  });

  it('turns on when times are saved', async () => {
    await openSettingsOffline();
    await pressButton(/^From and until/);

    await pressButton('Save');

    expect(screen.getByRole('switch', { name: 'Quiet hours' })).toBeChecked();
  });

  it('turns off breakthroughInQuiet', async () => {
    const device = await openSettingsOffline();

    await pressControl('switch', 'Let alarms through');

    expect(selectSettings(device.getState()).breakthroughInQuiet).toBe(false);
  });
});

describe('SettingsScreen', () => {
  it.each([
    ['defaultHeadsUpMin', /^Heads-up/],
    ['defaultNudgeMin', /^First nudge/],
  ])('changes %s', async (settingName, rowName) => {
    const device = await openSettingsOffline();

    await pressButton(rowName);
    await pressButton('30 min');

    expect(selectSettings(device.getState())).toHaveProperty(settingName, 30);
  });

  it('applies the dark appearance', async () => {
    await openSettingsOffline();

    await pressControl('radio', 'Dark');

    expect(screen.getByText('Let alarms through')).toHaveStyle({ color: DARK_PALETTE.text });
  });

  it('reports a failed storage write', async () => {
    const device = await openSettingsOffline();
    device.platform.storage.failsWrites = true;

    await pressControl('radio', 'Dark');

    expect(screen.getByText("That didn't work. Please try again.")).toBeOnTheScreen();
  });
});

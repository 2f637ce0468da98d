import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestDevice } from './TestDevice';

async function pickValue(device: TestDevice, label: string, mode: 'date' | 'time', value: string) {
  const field = await screen.findByRole('button', { name: new RegExp(`^${label}: `) });
  await act(async () => fireEvent.press(field));
  await act(async () => device.platform.dateTimePicker.selectValue(mode, value));
  if (device.platform.os === 'ios') {
    // The inline picker stays open until its field is pressed again.
    await act(async () => fireEvent.press(field));
  }
}

/** Sets the `DateField` named `label` to `localDate` ("YYYY-MM-DD"). */
export function pickDate(device: TestDevice, label: string, localDate: string) {
  return pickValue(device, label, 'date', localDate);
}

/** Sets the `TimeField` named `label` to `localTime` ("HH:mm"). */
export function pickTime(device: TestDevice, label: string, localTime: string) {
  return pickValue(device, label, 'time', localTime);
}

/** Sets the visible `DateTimeFields` to `localDateTime` ("YYYY-MM-DDTHH:mm"). */
export async function pickDateTime(device: TestDevice, localDateTime: string) {
  await pickDate(device, 'Date', localDateTime.slice(0, 10));
  await pickTime(device, 'Time', localDateTime.slice(11));
}

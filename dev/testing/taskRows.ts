import type { TaskDraft } from '@duebell/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp, startDevice } from './renderApp';
import { buildDraft } from './taskFixtures';

/** Renders the app with a task for each of `drafts`. The device is offline, so no sync races the test. */
export async function renderOfflineApp(drafts: Partial<TaskDraft>[] = []) {
  const device = await startDevice();
  device.platform.connectivity.setHasNetwork(false);
  for (const draft of drafts) {
    await device.services.taskEditor.createTask(buildDraft(draft));
  }
  await renderApp(device);
  return device;
}

export function getTaskRow(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title}, `) });
}

/** Performs the accessibility action that stands for a swipe. */
export async function performRowAction(
  title: string,
  actionName: 'Complete' | 'Snooze' | 'Dismiss',
) {
  await act(async () =>
    fireEvent(getTaskRow(title), 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

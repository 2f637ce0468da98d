import { MINUTE_MS } from '@duebell/core';
import { expect, test } from '@playwright/test';

import { signIn } from './signIn';

test('a breakthrough reminder escalates to the alarm and stays done after a reload', async ({
  page,
}) => {
  const alarmScreen = page.getByRole('alertdialog', { name: 'Alarm' });
  // The server clamps a future completion time, which near midnight would move it to yesterday.
  await page.clock.install({ time: Date.now() - 15 * MINUTE_MS });
  await signIn(page);
  await page.getByLabel('Quick add').fill('take tablets in 1 min !!');
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await expect(page.getByRole('region', { name: 'Scheduled alerts' })).toContainText('Due now');

  await test.step('the due alert arrives', async () => {
    await page.clock.fastForward('02:00');
    await expect(page.getByRole('region', { name: 'Delivered alerts' })).toContainText(
      'take tablets Due now',
    );
  });

  await test.step('the alarm rings at the first nudge time', async () => {
    await page.clock.fastForward('10:00');
    await expect(alarmScreen).toContainText('take tablets');
  });

  await test.step('Done ends the alarm and survives a reload', async () => {
    await alarmScreen.getByRole('button', { name: 'Done' }).click();
    await expect(alarmScreen).toBeHidden();
    await page.reload();
    await expect(page.getByRole('checkbox', { name: 'take tablets' })).toBeChecked();
  });
});

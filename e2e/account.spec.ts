import { expect, test } from '@playwright/test';

import { signIn } from './signIn';

test('the test login re-authenticates for deletion after a reload', async ({ page }) => {
  const settingsButton = page.getByRole('button', { name: 'Settings', exact: true });
  await signIn(page);
  await settingsButton.waitFor();
  await page.reload();

  await settingsButton.click();
  await page.getByRole('button', { name: 'Delete Account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
});

import { expect, test } from '@playwright/test';

import { signIn } from './signIn';

test.beforeEach(({ page }) => signIn(page));

test('quick add saves a reminder typed key by key on Enter', async ({ page }) => {
  const input = page.getByLabel('Quick add');

  await input.pressSequentially('trash out every Tuesday at 8');
  await input.press('Enter');

  await expect(page.getByRole('button', { name: /^trash out, / })).toContainText('20:00');
  await expect(input).toBeEmpty();
});

test('a title and notes typed in turn survive Back and a restart', async ({ page }) => {
  await page.getByLabel('Quick add').fill('call Mum tomorrow at 6');
  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('button', { name: /^call Mum, / }).click();

  await page.getByLabel('Title').press('End');
  await page.keyboard.type(' and Dad');
  await page.getByLabel('Notes').pressSequentially('Ask about Sunday');
  await page.getByRole('button', { name: 'Back' }).click();
  const row = page.getByRole('button', { name: /^call Mum and Dad, / });
  await row.waitFor();
  await page.reload();
  await row.click();

  await expect(page.getByLabel('Notes')).toHaveValue('Ask about Sunday');
});

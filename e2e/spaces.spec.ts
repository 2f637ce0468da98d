import { expect, test as baseTest, type Page } from '@playwright/test';

import { signIn } from './signIn';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** `assigneePage` is the phone of Noor, whom Alex on `page` has asked to "pay rent". */
const test = baseTest.extend<{ assigneePage: Page }>({
  assigneePage: async ({ browser, page }, runTest) => {
    const assigneePage = await browser.newPage();
    await Promise.all([signIn(page, 'Alex'), signIn(assigneePage, 'Noor')]);

    await page.getByRole('tab', { name: 'Shared' }).click();
    await pressButton(page, 'Create a space');
    await page.getByLabel('Space name').fill('Flat 4');
    await pressButton(page, 'Create space');
    const inviteCode = await page.getByText(/^\w{4}-\w{4}$/).innerText();

    await assigneePage.getByRole('tab', { name: 'Shared' }).click();
    await pressButton(assigneePage, 'Join with a code');
    await assigneePage.getByLabel('Invite code').fill(inviteCode);
    await pressButton(assigneePage, 'Join space');
    await pressButton(assigneePage, 'Back');

    await pressButton(page, 'Assign a task');
    await page.getByLabel('Title').fill('pay rent');
    await pressButton(page, 'Send request');

    await runTest(assigneePage);
    await assigneePage.close();
  },
});

test('acceptance check 6: a request becomes a task only after Accept', async ({ assigneePage }) => {
  const sharedTab = assigneePage.getByRole('tab', { name: 'Shared · 1' });
  const tasksTab = assigneePage.getByRole('tab', { name: 'My Tasks' });
  await expect(sharedTab).toBeVisible();
  await tasksTab.click();
  await expect(assigneePage.getByText('Nothing due. Add a reminder above.')).toBeVisible();

  await sharedTab.click();
  await pressButton(assigneePage, 'Accept pay rent');
  await tasksTab.click();

  await expect(assigneePage.getByRole('button', { name: /^pay rent, .*from Alex/ })).toBeVisible();
});

test('acceptance check 7: the assigner gets a push and a done event', async ({
  page,
  assigneePage,
}) => {
  await pressButton(assigneePage, 'Accept pay rent');
  await assigneePage.getByRole('tab', { name: 'My Tasks' }).click();

  await assigneePage.getByRole('checkbox', { name: 'pay rent' }).click();

  const doneText = /Noor \w+ finished “pay rent”/;
  await expect(page.locator('#phone')).toContainText(doneText);
  await expect(page.getByRole('region', { name: 'Delivered alerts' })).toContainText(doneText);
});

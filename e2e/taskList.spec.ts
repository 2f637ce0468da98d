import { expect, test, type Page } from '@playwright/test';

import { signIn } from './signIn';

function getRow(page: Page) {
  return page.getByRole('button', { name: /^pay rent, / });
}

/** Drags the row from its center. A negative `distance` is to the left. */
async function swipeRow(page: Page, distance: number) {
  await getRow(page).hover();
  const { x, y, width, height } = await getRow(page).evaluate(row =>
    row.getBoundingClientRect().toJSON(),
  );
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await page.getByLabel('Quick add').fill('pay rent tomorrow at 9');
  await page.getByRole('button', { name: 'Add reminder' }).click();
});

test('a tap on the checkbox completes the task', async ({ page }) => {
  await page.getByRole('checkbox', { name: 'pay rent' }).click();

  await expect(getRow(page)).toContainText('Done at');
});

test('a swipe to the right completes the task', async ({ page }) => {
  await swipeRow(page, 160);

  await expect(getRow(page)).toContainText('Done at');
});

test('Undo returns a swiped row to its resting position', async ({ page }) => {
  await swipeRow(page, 160);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getRow(page)).toContainText('Tomorrow 09:00');
  await expect(getRow(page)).toBeInViewport({ ratio: 1 });
});

test('a swipe to the left snoozes the task', async ({ page }) => {
  await swipeRow(page, -160);
  await page.getByRole('button', { name: /^1 h/ }).click();

  await expect(getRow(page)).toContainText('snoozed until');
});

import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

/** Signs in through the test login as a new user whose name starts with `firstName`. */
export async function signIn(page: Page, firstName = 'Sam') {
  await page.goto('/');
  await page
    .getByLabel('Test user', { exact: true })
    .fill(`${firstName} ${randomUUID().slice(0, 6)}`);
  await page.getByRole('button', { name: 'Sign in as test user' }).click();
}

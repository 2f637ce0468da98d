import { expect, test } from '@playwright/test';

import { signIn } from './signIn';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the copied assistant configuration creates a task in the open app', async ({
  page,
  request,
}) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Agent Access' }).click();
  await page.getByRole('button', { name: 'New token' }).click();
  await page.getByLabel('Label').fill('Laptop');
  await page.getByRole('button', { name: 'Create token' }).click();
  await page.getByRole('button', { name: 'Copy assistant set-up' }).click();
  await page.getByRole('button', { name: 'Cursor' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  const copiedText = await page.evaluate(() => navigator.clipboard.readText());
  const { url, headers } = JSON.parse(copiedText).mcpServers.duebell;

  await request.post(url, {
    headers: { ...headers, Accept: 'application/json, text/event-stream' },
    data: {
      jsonrpc: '2.0',
      id: 1,
      method: 'tools/call',
      params: { name: 'create_task', arguments: { text: 'call Mum tomorrow at 6pm' } },
    },
  });

  await expect(page.getByRole('button', { name: /^call Mum, / })).toContainText('via assistant');
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { createHttpClient } from '../../../../dev/testing/httpClient';
import {
  pressButton,
  pressControl,
  renderApp,
  server,
  startDevice,
  typeText,
} from '../../../../dev/testing/renderApp';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const EMPTY_TEXT = /No assistant has access/;
const SECRET_PATTERN = /^duebell_/;

async function openAgentAccess(device: TestDevice) {
  await renderApp(device);
  await pressButton('Settings');
  await pressButton('Agent Access');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return device;
}

async function submitNewToken() {
  await pressButton('New token');
  await typeText('Label', 'Laptop');
  await pressButton('Create token');
}

/** Creates a token on the screen and returns the secret that it shows. */
async function createToken(): Promise<string> {
  await submitNewToken();
  return (await screen.findByText(SECRET_PATTERN)).props.children;
}

function listTasks(secret: string) {
  return act(() => createHttpClient(server, secret).get('/tasks'));
}

async function addTaskWithNewToken(device: TestDevice) {
  const { secret } = await device.services.agentTokens.createToken({
    label: 'Laptop',
    scopes: ['write'],
  });
  await createHttpClient(server, secret).post('/tasks', { title: 'Book the dentist' });
  await device.syncNow();
}

describe('token lifecycle', () => {
  it("acceptance check 8: a new token's task appears on Home, marked as the assistant's", async () => {
    const device = await startDevice();
    await addTaskWithNewToken(device);

    await renderApp(device);

    expect(
      screen.getByRole('button', { name: /Book the dentist.*via assistant/ }),
    ).toBeOnTheScreen();
  });

  it('acceptance check 8: a token revoked on the screen gets 401', async () => {
    await openAgentAccess(await startDevice());
    const secret = await createToken();

    await pressButton('Revoke Laptop');
    await pressButton('Revoke token');
    await screen.findByText(EMPTY_TEXT);

    expect(await listTasks(secret)).toMatchObject({ statusCode: 401 });
  });

  it('keeps a token whose revocation is cancelled', async () => {
    await openAgentAccess(await startDevice());
    const secret = await createToken();

    await pressButton('Revoke Laptop');
    await pressButton('Cancel');

    expect(await listTasks(secret)).toMatchObject({ statusCode: 200 });
  });
});

describe('token list', () => {
  it('shows the creation date and the last use', async () => {
    // The server's clock stays on 7 January.
    const device = await startDevice({ now: '2027-01-10T12:00:00.000Z' });
    await addTaskWithNewToken(device);

    await openAgentAccess(device);

    expect(screen.getByText('Created 7 Jan · used 3 days ago')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const device = await startDevice();
    device.platform.connectivity.setHasNetwork(false);
    await openAgentAccess(device);
    await screen.findByText("You're offline");

    await act(async () => device.platform.connectivity.setHasNetwork(true));

    expect(await screen.findByText(EMPTY_TEXT)).toBeOnTheScreen();
  });
});

describe('new token form', () => {
  it('grants only the chosen scopes', async () => {
    await openAgentAccess(await startDevice());
    await pressButton('New token');
    await typeText('Label', 'Summary');

    await pressControl('switch', 'Write new reminders');
    await pressButton('Create token');

    const scopePills = await screen.findAllByText(/^(Read|Write|Complete)$/);
    expect(scopePills.map(pill => pill.props.children)).toEqual(['Read', 'Complete']);
  });

  it('shows an error beside each invalid field', async () => {
    await openAgentAccess(await startDevice());
    await pressButton('New token');
    await pressControl('switch', 'Read your reminders');
    await pressControl('switch', 'Write new reminders');
    await pressControl('switch', 'Complete reminders');

    await pressButton('Create token');

    expect(screen.getByText(/^Add a label/)).toBeOnTheScreen();
    expect(screen.getByText('Turn on at least one.')).toBeOnTheScreen();
  });

  it('keeps the label when the sheet is closed and opened again', async () => {
    await openAgentAccess(await startDevice());
    await pressButton('New token');
    await typeText('Label', 'Laptop');

    await pressButton('Close');
    await pressButton('New token');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Laptop');
  });

  it('says what to do on a phone without a screen lock', async () => {
    const device = await openAgentAccess(await startDevice());
    device.platform.biometrics.hasScreenLock = false;

    await submitNewToken();

    expect(screen.getByText(/Set a (passcode|screen lock) in its Settings/)).toBeOnTheScreen();
  });
});

describe('secret', () => {
  it('is copied to the clipboard', async () => {
    const device = await openAgentAccess(await startDevice());
    const secret = await createToken();

    await pressButton('Copy token');

    expect(device.platform.clipboard.copiedTexts).toEqual([secret]);
  });

  it('is copied with the server address as an assistant configuration', async () => {
    const device = await openAgentAccess(await startDevice());
    const secret = await createToken();

    await pressButton('Copy assistant set-up');
    await pressButton('Cursor');

    expect(JSON.parse(device.platform.clipboard.copiedTexts[0]).mcpServers.duebell).toEqual({
      url: `${server.url}/mcp`,
      headers: { Authorization: `Bearer ${secret}` },
    });
  });

  it('is not shown when the screen is opened again', async () => {
    await openAgentAccess(await startDevice());
    await createToken();

    await pressButton('Back');
    await pressButton('Agent Access');
    await screen.findByText('Laptop');

    expect(screen.queryByText(SECRET_PATTERN)).toBeNull();
  });
});

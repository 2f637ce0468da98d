import { afterEach } from 'vitest';

import { setUpTestServer } from './setUpTestServer';
import { killAllApps } from './TestDevice';

/** `setUpTestServer` for a Vitest file that starts devices. */
export function setUpDeviceServer() {
  afterEach(killAllApps);
  return setUpTestServer();
}

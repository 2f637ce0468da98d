import type { AgentTokenRequest } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { setUpDeviceServer } from '../../../../dev/testing/setUpDeviceServer';
import { startSignedInDevice } from '../../../../dev/testing/TestDevice';

const server = await setUpDeviceServer();

const TOKEN_REQUEST: AgentTokenRequest = { label: 'Laptop', scopes: ['read'] };

describe('createToken', () => {
  it('creates no token if the user cancels the prompt', async () => {
    const { platform, services } = await startSignedInDevice(server);
    platform.biometrics.promptResult = 'cancelled';

    await services.agentTokens.createToken(TOKEN_REQUEST);

    expect(await services.agentTokens.listTokens()).toEqual([]);
  });

  it('rejects after a biometric lockout', async () => {
    const { platform, services } = await startSignedInDevice(server);
    platform.biometrics.promptResult = 'lockedOut';

    await expect(services.agentTokens.createToken(TOKEN_REQUEST)).rejects.toMatchObject({
      code: 'device_authentication_failed',
    });
  });

  it('rejects before the prompt while offline', async () => {
    const { platform, services } = await startSignedInDevice(server);
    platform.connectivity.setHasNetwork(false);

    await expect(services.agentTokens.createToken(TOKEN_REQUEST)).rejects.toMatchObject({
      code: 'offline',
    });
    expect(platform.biometrics.promptCount).toBe(0);
  });

  it('keeps the secret out of the store and storage', async () => {
    const device = await startSignedInDevice(server);

    const { secret } = await device.services.agentTokens.createToken(TOKEN_REQUEST);
    await device.syncNow();

    const localData = [device.getState(), ...device.platform.storage.values];
    expect(JSON.stringify(localData)).not.toContain(secret);
  });
});

import type { MemberClient } from './spaceFixtures';
import { startSignedInDevice, type SignedInDeviceOptions } from './TestDevice';
import type { TestServer } from './testServer';

/** Starts a device that is signed in as `member` and has loaded their spaces. */
export async function startMemberDevice(
  server: Pick<TestServer, 'url' | 'clock'>,
  member: MemberClient,
  options: SignedInDeviceOptions = {},
) {
  const device = await startSignedInDevice(server, {
    subject: member.subject,
    displayName: null,
    ...options,
  });
  await device.services.spaces.refreshContent();
  return device;
}

import { Platform } from 'react-native';

import { startMemberDevice } from './memberDevice';
import { pressControl, renderApp, server } from './renderApp';
import type { MemberClient } from './spaceFixtures';

export function openSharedTab() {
  return pressControl('tab', /^Shared/);
}

export async function renderMemberApp(member: MemberClient) {
  const device = await startMemberDevice(server, member, { os: Platform.OS });
  await renderApp(device);
  return device;
}

export async function renderSharedTab(member: MemberClient) {
  const device = await renderMemberApp(member);
  await openSharedTab();
  return device;
}

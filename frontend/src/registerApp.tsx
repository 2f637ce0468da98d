import { AppRegistry } from 'react-native';

import { DuebellApp } from './DuebellApp';
import { LockScreenAlarmApp } from './LockScreenAlarmApp';
import type { PlatformServices } from './platform/platformServices';
import { registerHeadlessHandlers } from './services/alerts/headlessHandlers';
import { createAppServices } from './services/appServices';
import { startAppServices } from './services/startAppServices';

/** Starts the services and registers the root components. It also runs on a headless start. */
export function registerApp(platform: PlatformServices): void {
  const services = createAppServices(platform);
  startAppServices(services);
  registerHeadlessHandlers(services);
  AppRegistry.registerComponent('Duebell', () => () => <DuebellApp services={services} />);
  AppRegistry.registerComponent('DuebellAlarm', () => () => (
    <LockScreenAlarmApp services={services} />
  ));
}

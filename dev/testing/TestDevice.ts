import { randomUUID } from 'node:crypto';

import { selectCurrentTasks } from '../../frontend/src/redux/selectors/taskSelectors';
import { registerHeadlessHandlers } from '../../frontend/src/services/alerts/headlessHandlers';
import { createAppServices, type AppServices } from '../../frontend/src/services/appServices';
import { refreshClock } from '../../frontend/src/services/clock/clockTicker';
import { startAppServices } from '../../frontend/src/services/startAppServices';
import { createFakePlatform, type FakePlatformOptions } from './fakePlatform';
import { TEST_TIMEZONE } from './taskFixtures';
import type { TestServer } from './testServer';

const runningDevices = new Set<TestDevice>();

/** Returns a view of `adapter` whose calls never settle after `signal` aborts, as in a dead process. */
function bindToProcess<Adapter extends object>(adapter: Adapter, signal: AbortSignal): Adapter {
  return new Proxy(adapter, {
    get: (target, name) =>
      typeof target[name] === 'function'
        ? (...parameters) =>
            signal.aborted ? new Promise(() => undefined) : target[name](...parameters)
        : target[name],
  });
}

/** A phone that runs the app's real services, without React, against `server`. */
export class TestDevice {
  readonly platform: ReturnType<typeof createFakePlatform>;
  services: AppServices;
  private process = new AbortController();

  constructor(
    server: Pick<TestServer, 'url' | 'clock'>,
    options: Partial<FakePlatformOptions> = {},
  ) {
    this.platform = createFakePlatform({
      os: 'android',
      apiUrl: server.url,
      now: server.clock.getNow().toISOString(),
      timezone: TEST_TIMEZONE,
      ...options,
    });
  }

  async startApp() {
    this.process = new AbortController();
    const { signal } = this.process;
    this.services = createAppServices({
      ...this.platform,
      alarm: bindToProcess(this.platform.alarm, signal),
      notifications: bindToProcess(this.platform.notifications, signal),
      storage: bindToProcess(this.platform.storage, signal),
    });
    this.services.session.http.defaults.signal = signal;
    signal.addEventListener('abort', startAppServices(this.services));
    registerHeadlessHandlers(this.services);
    runningDevices.add(this);
    await this.services.session.loadLocalData();
  }

  killApp() {
    this.process.abort();
    this.listHeadlessTasks().forEach(task => task.endProcess());
    runningDevices.delete(this);
  }

  listHeadlessTasks() {
    const { notifications, alarm, backgroundFetch } = this.platform;
    return [notifications.headlessTask, alarm.headlessTask, backgroundFetch.headlessTask];
  }

  async restartApp() {
    this.killApp();
    await this.startApp();
  }

  async signIn(subject: string = randomUUID(), displayName: string | null = 'Sam') {
    await this.services.session.signIn({
      provider: 'apple',
      identityToken: `test:${subject}`,
      displayName: displayName ?? undefined,
    });
    await this.services.settingsEditor.reportTimezone();
    await this.syncNow();
  }

  syncNow() {
    return this.services.synchronizer.requestSync();
  }

  getState() {
    return this.services.store.getState();
  }

  /** Returns the tasks as the user sees them, each series in order. */
  listTasks() {
    refreshClock(this.services);
    return selectCurrentTasks(this.getState()).toSorted(
      (a, b) => a.seriesId.localeCompare(b.seriesId) || a.occurrenceIndex - b.occurrenceIndex,
    );
  }
}

export interface SignedInDeviceOptions extends Partial<FakePlatformOptions> {
  /** Devices with the same subject share an account. The default is a new account. */
  subject?: string;
  displayName?: string | null;
}

export async function startSignedInDevice(
  server: Pick<TestServer, 'url' | 'clock'>,
  { subject, displayName, ...options }: SignedInDeviceOptions = {},
) {
  const device = new TestDevice(server, options);
  await device.startApp();
  await device.signIn(subject, displayName);
  return device;
}

export function killAllApps() {
  runningDevices.forEach(device => device.killApp());
}

import { normalizeTimezone } from '@duebell/core';

import { appLifecycleAdapter } from '../../frontend/src/platform/appLifecycle';
import { clipboardAdapter } from '../../frontend/src/platform/clipboard';
import type { DeviceClock } from '../../frontend/src/platform/clock';
import type { Connectivity } from '../../frontend/src/platform/connectivity';
import type { Keychain } from '../../frontend/src/platform/keychain';
import type { PlatformServices } from '../../frontend/src/platform/platformServices';
import type { ShareSheet } from '../../frontend/src/platform/shareSheet';
import { storageAdapter } from '../../frontend/src/platform/storage';
import { createFakeAlertPlatform } from '../fakeAlertPlatform';
import { FakeBiometrics } from '../FakeBiometrics';
import { testLogin } from '../testLogin';
import { browserDateTimePicker } from './browserDateTimePicker';
import { previewOs, previewPermissionStatuses } from './previewOptions';

const clock: DeviceClock = {
  getNow: () => new Date(),
  getTimezone: () => normalizeTimezone(new Intl.DateTimeFormat().resolvedOptions().timeZone),
  uses24HourClock: () => !new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions().hour12,
  setTimer: (callback, delayMs) => clearTimeout.bind(window, window.setTimeout(callback, delayMs)),
};

const connectivity: Connectivity = {
  addListener: listener => {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

const keychain: Keychain = {
  getSessionToken: async () => localStorage.getItem('sessionToken'),
  setSessionToken: async sessionToken => localStorage.setItem('sessionToken', sessionToken),
  deleteSessionToken: async () => localStorage.removeItem('sessionToken'),
};

const shareSheet: ShareSheet = {
  shareText: async text => window.alert(text),
  shareJsonFile: async (baseName, json) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json]));
    link.download = `${baseName}.json`;
    link.click();
  },
};

const device = { os: previewOs, appLifecycle: appLifecycleAdapter, clock };

export const browserPlatform = {
  ...device,
  ...createFakeAlertPlatform(device, previewPermissionStatuses),
  apiUrl: import.meta.env.API_URL,
  appearance: {
    setColorScheme: colorScheme => {
      document.documentElement.style.colorScheme =
        colorScheme === 'unspecified' ? 'light dark' : colorScheme;
    },
  },
  biometrics: new FakeBiometrics(),
  clipboard: clipboardAdapter,
  connectivity,
  crashReporter: { captureException: console.error, setUser: () => undefined },
  dateTimePicker: browserDateTimePicker,
  keychain,
  shareSheet,
  signIn: testLogin,
  storage: storageAdapter,
} satisfies PlatformServices;

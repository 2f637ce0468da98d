import { Platform } from 'react-native';

import { alarmAdapter } from './alarm';
import { alarmSoundAdapter } from './alarmSound';
import { appearanceAdapter } from './appearance';
import { appLifecycleAdapter } from './appLifecycle';
import { backgroundFetchAdapter } from './backgroundFetch';
import { biometricsAdapter } from './biometrics';
import { clipboardAdapter } from './clipboard';
import { clockAdapter } from './clock';
import { createConnectivityAdapter } from './connectivity';
import { crashReporterAdapter } from './crashReporter';
import { dateTimePickerAdapter } from './dateTimePicker';
import { keychainAdapter } from './keychain';
import { notificationsAdapter } from './notifications';
import type { PlatformServices } from './platformServices';
import { shareSheetAdapter } from './shareSheet';
import type { PlatformSignIn } from './signIn';
import { storageAdapter } from './storage';

/** Returns the real adapters. */
export function createDevicePlatform(apiUrl: string, signIn: PlatformSignIn): PlatformServices {
  return {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    apiUrl,
    alarm: alarmAdapter,
    alarmSound: alarmSoundAdapter,
    appLifecycle: appLifecycleAdapter,
    appearance: appearanceAdapter,
    backgroundFetch: backgroundFetchAdapter,
    biometrics: biometricsAdapter,
    clipboard: clipboardAdapter,
    clock: clockAdapter,
    connectivity: createConnectivityAdapter(apiUrl),
    crashReporter: crashReporterAdapter,
    dateTimePicker: dateTimePickerAdapter,
    keychain: keychainAdapter,
    notifications: notificationsAdapter,
    shareSheet: shareSheetAdapter,
    signIn,
    storage: storageAdapter,
  };
}

import type { AlarmModule } from './alarm';
import type { AlarmSound } from './alarmSound';
import type { NativeAppearance } from './appearance';
import type { AppLifecycle } from './appLifecycle';
import type { BackgroundFetch } from './backgroundFetch';
import type { Biometrics } from './biometrics';
import type { Clipboard } from './clipboard';
import type { DeviceClock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { Keychain } from './keychain';
import type { Notifications } from './notifications';
import type { ShareSheet } from './shareSheet';
import type { PlatformSignIn } from './signIn';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the device. The entry point passes it in. */
export interface PlatformServices {
  os: 'ios' | 'android';
  apiUrl: string;
  alarm: AlarmModule;
  alarmSound: AlarmSound;
  appLifecycle: AppLifecycle;
  appearance: NativeAppearance;
  backgroundFetch: BackgroundFetch;
  biometrics: Biometrics;
  clipboard: Clipboard;
  clock: DeviceClock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  keychain: Keychain;
  notifications: Notifications;
  shareSheet: ShareSheet;
  signIn: PlatformSignIn;
  storage: KeyValueStorage;
}

import type { NativeAppearance } from './appearance';
import type { AppLifecycle } from './appLifecycle';
import type { Biometrics } from './biometrics';
import type { Clipboard } from './clipboard';
import type { DeviceClock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { Keychain } from './keychain';
import type { ShareSheet } from './shareSheet';
import type { PlatformSignIn } from './signIn';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the device. The entry point passes it in. */
export interface PlatformServices {
  os: 'ios' | 'android';
  apiUrl: string;
  appLifecycle: AppLifecycle;
  appearance: NativeAppearance;
  biometrics: Biometrics;
  clipboard: Clipboard;
  clock: DeviceClock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  keychain: Keychain;
  shareSheet: ShareSheet;
  signIn: PlatformSignIn;
  storage: KeyValueStorage;
}

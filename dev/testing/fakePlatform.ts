import { createFakeAlertPlatform } from '../fakeAlertPlatform';
import { FakeAppLifecycle } from '../FakeAppLifecycle';
import { FakeBiometrics } from '../FakeBiometrics';
import { FakeClock } from '../FakeClock';
import { FakeConnectivity } from '../FakeConnectivity';
import { FakeDateTimePicker } from '../FakeDateTimePicker';
import { FakeKeychain } from '../FakeKeychain';
import type { FakePermissionStatuses } from '../FakePermissions';
import { FakeStorage } from '../FakeStorage';

export interface FakePlatformOptions {
  os: 'ios' | 'android';
  apiUrl: string;
  now: string;
  timezone: string;
  /** A permission that is not named is granted. */
  permissionStatuses?: Partial<FakePermissionStatuses>;
}

/** Returns the state of a phone that outlives the app's process. */
export function createFakePlatform({
  os,
  apiUrl,
  now,
  timezone,
  permissionStatuses,
}: FakePlatformOptions) {
  const copiedTexts: string[] = [];
  const sharedTexts: string[] = [];
  const reportedErrors: unknown[] = [];
  const reportedUsers: unknown[] = [];
  const sharedFiles: { baseName: string; json: string }[] = [];
  const device = { os, appLifecycle: new FakeAppLifecycle(), clock: new FakeClock(now, timezone) };
  return {
    ...device,
    ...createFakeAlertPlatform(device, permissionStatuses),
    apiUrl,
    appearance: { setColorScheme: () => undefined },
    biometrics: new FakeBiometrics(),
    clipboard: { copiedTexts, setString: (text: string) => copiedTexts.push(text) },
    connectivity: new FakeConnectivity(),
    crashReporter: {
      reportedErrors,
      reportedUsers,
      setUser: (user: unknown) => reportedUsers.push(user),
      captureException: (error: unknown) => reportedErrors.push(error),
    },
    dateTimePicker: new FakeDateTimePicker(),
    keychain: new FakeKeychain(),
    shareSheet: {
      sharedTexts,
      sharedFiles,
      shareJsonFile: async (baseName: string, json: string) => sharedFiles.push({ baseName, json }),
      shareText: async (text: string) => sharedTexts.push(text),
    },
    signIn: { SignInButton: () => null, requestCredential: async () => null },
    storage: new FakeStorage(),
  };
}

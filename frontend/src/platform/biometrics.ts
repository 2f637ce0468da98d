import ReactNativeBiometrics from 'react-native-biometrics';

export interface Biometrics {
  /** `available` is false if the device has neither enrolled biometrics nor a passcode. */
  isSensorAvailable(): Promise<{ available: boolean }>;
  /** `success` is false if the user cancels. Rejects on any other failure, such as a lockout. */
  simplePrompt(options: { promptMessage: string }): Promise<{ success: boolean }>;
}

/** Up to Android 10 the library ignores `allowDeviceCredentials` and requires biometrics. */
export const biometricsAdapter: Biometrics = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
});

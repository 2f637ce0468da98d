import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'app.duebell.session';

export interface Keychain {
  /** Resolves to null if no token is stored. Rejects while the keychain is locked. */
  getSessionToken(): Promise<string | null>;
  setSessionToken(sessionToken: string): Promise<unknown>;
  deleteSessionToken(): Promise<unknown>;
}

export const keychainAdapter: Keychain = {
  getSessionToken: async () => {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  // A notification action syncs while the phone is locked, so reading must need no authentication.
  setSessionToken: sessionToken =>
    setGenericPassword('session', sessionToken, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  deleteSessionToken: () => resetGenericPassword({ service: SERVICE }),
};

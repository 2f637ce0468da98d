import { sessionResponseSchema, type Credential } from '@duebell/core';
import type { AxiosInstance } from 'axios';

import { localDataCleared, localDataLoaded } from '../../redux/actions';
import {
  selectIsSignedIn,
  selectUnsyncedEditCount,
  selectUserId,
} from '../../redux/selectors/accountSelectors';
import {
  localDataLoadFailed,
  sessionExpired,
  sessionStarted,
} from '../../redux/slices/accountSlice';
import { createHttpClient } from '../api/httpClient';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { readLocalData } from '../storage/readLocalData';
import { STORED_SESSION_EXPIRY } from '../storage/storageFormat';
import { writeStoredValue } from '../storage/storedValues';
import { writeSignedInUser } from '../storage/writeLocalData';

export interface SessionManager {
  /** Sends the session token with each request, and ends the session when the server refuses it. */
  http: AxiosInstance;
  /** Rejects while the keychain is locked, which does not end the session. */
  getSessionToken(): Promise<string>;
  /** Fills the store from storage, once. Resolves to false if the read failed; it can be retried. */
  loadLocalData(): Promise<boolean>;
  /**
   * Signing in as another user than that of an expired session erases the local data. If that
   * includes unsynced edits, the sign-in stops unless `confirmDiscard` resolves to true.
   */
  signIn(credential: Credential, confirmDiscard?: () => Promise<boolean>): Promise<void>;
  /** Erases the local data without waiting for the server. */
  signOut(): Promise<void>;
  /** Erases the storage, the store's user data and the session token. */
  clearLocalData(): Promise<void>;
}

export function createSessionManager(context: ServiceContext): SessionManager {
  const { store, withStorageLock, reportError } = context;
  const { storage, keychain, clock } = context.platform;
  const anonymousHttp = createHttpClient(context);
  let cachedToken: string | null = null;

  async function markSessionExpired(): Promise<void> {
    await withStorageLock(async () => {
      if (selectIsSignedIn(store.getState())) {
        await writeStoredValue(storage, STORED_SESSION_EXPIRY, true);
        store.dispatch(sessionExpired());
      }
    });
  }

  async function getSessionToken(): Promise<string> {
    cachedToken ??= await keychain.getSessionToken();
    if (cachedToken === null) {
      // A phone that was restored from a backup has the storage but not the keychain item.
      await markSessionExpired();
      throw new ServiceError('token_missing', 'the keychain holds no session token');
    }
    return cachedToken;
  }

  function loadLocalData(): Promise<boolean> {
    return withStorageLock(async () => {
      const { sessionStatus } = store.getState().account;
      if (sessionStatus !== 'loading' && sessionStatus !== 'loadFailed') {
        return true;
      }
      try {
        store.dispatch(localDataLoaded(await readLocalData(storage)));
        return true;
      } catch (error) {
        reportError(error);
        store.dispatch(localDataLoadFailed());
        return false;
      }
    });
  }

  function clearLocalData(): Promise<void> {
    return withStorageLock(async () => {
      await storage.clear();
      cachedToken = null;
      store.dispatch(localDataCleared());
      await keychain.deleteSessionToken();
    });
  }

  /** If the request fails, the server keeps a session whose token no longer exists anywhere. */
  function deleteServerSession(sessionToken: string): void {
    anonymousHttp
      .delete('/auth/session', { headers: { Authorization: `Bearer ${sessionToken}` } })
      .catch(() => undefined);
  }

  async function signIn(credential: Credential, confirmDiscard = async () => true): Promise<void> {
    const request = { ...credential, timezone: clock.getTimezone() };
    const response = await anonymousHttp.post('/auth/session', request);
    const { sessionToken, user } = sessionResponseSchema.parse(response.data);
    if (user.id !== selectUserId(store.getState())) {
      if (selectUnsyncedEditCount(store.getState()) > 0 && !(await confirmDiscard())) {
        deleteServerSession(sessionToken);
        return;
      }
      await clearLocalData();
    }
    await withStorageLock(async () => {
      await keychain.setSessionToken(sessionToken);
      await writeSignedInUser(storage, user);
      cachedToken = sessionToken;
      store.dispatch(sessionStarted(user));
    });
  }

  async function signOut(): Promise<void> {
    const sessionToken = cachedToken ?? (await keychain.getSessionToken().catch(() => null));
    await clearLocalData();
    if (sessionToken !== null) {
      deleteServerSession(sessionToken);
    }
  }

  async function handleRefusedToken(sessionToken: string, code: string): Promise<void> {
    if (sessionToken !== cachedToken) {
      return;
    }
    if (code === 'session_expired') {
      await markSessionExpired();
    } else if (code === 'session_unknown') {
      await clearLocalData();
    }
  }

  const http = createHttpClient(context, { getSessionToken, handleRefusedToken });
  return { http, getSessionToken, loadLocalData, signIn, signOut, clearLocalData };
}

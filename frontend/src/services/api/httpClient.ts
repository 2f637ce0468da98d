import { errorResponseSchema } from '@duebell/core';
import axios, { isAxiosError, type AxiosError, type AxiosInstance } from 'axios';

import type { AppStore } from '../../redux/store';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';

/** iOS allows a background notification action 15 s. */
const REQUEST_TIMEOUT_MS = 12_000;
const BEARER_PREFIX = 'Bearer ';

interface Authentication {
  getSessionToken(): Promise<string>;
  /** Called after a 401 reply to a request that carried `sessionToken`. */
  handleRefusedToken(sessionToken: string, code: string): Promise<void>;
}

function toServiceError(error: AxiosError): ServiceError {
  if (error.response === undefined) {
    return new ServiceError('server_unreachable', `request failed with ${error.code}`);
  }
  const body = errorResponseSchema.safeParse(error.response.data).data;
  return new ServiceError(
    body?.code ?? 'server_error',
    body?.message ?? `status ${error.response.status}`,
  );
}

export function assertHasNetwork(store: AppStore): void {
  if (!store.getState().connection.hasNetwork) {
    throw new ServiceError('offline', 'the device has no network connection');
  }
}

/** Returns a client that rejects with `ServiceError`, at once if there is no network. */
export function createHttpClient(
  { platform, store }: ServiceContext,
  authentication?: Authentication,
): AxiosInstance {
  const http = axios.create({ baseURL: platform.apiUrl, timeout: REQUEST_TIMEOUT_MS });
  http.interceptors.request.use(async config => {
    assertHasNetwork(store);
    if (config.data === undefined) {
      // axios labels an empty POST body as a form, which the server refuses.
      config.headers.setContentType(false);
    }
    if (authentication) {
      config.headers.Authorization = BEARER_PREFIX + (await authentication.getSessionToken());
    }
    return config;
  });
  http.interceptors.response.use(undefined, async error => {
    if (!isAxiosError(error)) {
      throw error;
    }
    const serviceError = toServiceError(error);
    if (error.response?.status === 401) {
      const sentToken = String(error.response.config.headers.Authorization).slice(
        BEARER_PREFIX.length,
      );
      await authentication?.handleRefusedToken(sentToken, serviceError.code);
    }
    throw serviceError;
  });
  return http;
}

import { SECOND_MS, type Credential } from '@duebell/core';
import { decodeJwt } from 'jose';
import { z } from 'zod';

import type { Grant } from '../identityProvider';

export const PROVIDER_TIMEOUT_MS = 5 * SECOND_MS;

export interface ProviderEndpoints {
  keySetUrl: string;
  tokenUrl: string;
  revocationUrl: string;
}

type FormFields = Record<string, string>;

const errorResponseSchema = z.object({ error: z.string() });
const tokenResponseSchema = z.object({
  id_token: z.string(),
  refresh_token: z.string().optional(),
});

/** `code` is the OAuth error code, such as `invalid_client`, or else the HTTP status. */
class ProviderResponseError extends Error {
  readonly code: string;

  constructor(url: string, code: string) {
    super(`POST ${url} failed with ${code}`);
    this.code = code;
  }
}

/** Returns the response body, or null for the OAuth error `expectedErrorCode`. Other errors reject. */
export async function postForm(
  url: string,
  fields: FormFields,
  expectedErrorCode?: string,
): Promise<string | null> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  if (response.ok) {
    return response.text();
  }
  const body = await response.json().catch(() => null);
  const errorCode = errorResponseSchema.safeParse(body).data?.error ?? String(response.status);
  if (errorCode === expectedErrorCode) {
    return null;
  }
  throw new ProviderResponseError(url, errorCode);
}

/** Returns null if `authorizationCode` is missing, expired or already used. */
export async function requestGrant(
  tokenUrl: string,
  authorizationCode: Credential['authorizationCode'],
  clientFields: FormFields,
): Promise<Grant | null> {
  if (!authorizationCode) {
    return null;
  }
  const fields = { ...clientFields, grant_type: 'authorization_code', code: authorizationCode };
  const body = await postForm(tokenUrl, fields, 'invalid_grant');
  if (body === null) {
    return null;
  }
  const tokens = tokenResponseSchema.parse(JSON.parse(body));
  // This identity token came directly from the provider over TLS, so it needs no verification.
  const subject = z.string().parse(decodeJwt(tokens.id_token).sub);
  return { subject, refreshToken: tokens.refresh_token ?? null };
}

import type { Credential, IdentityProviderName } from '@duebell/core';

export interface Identity {
  /** The provider's stable id of the user. */
  subject: string;
  email: string | null;
}

export interface Grant {
  subject: string;
  /** Google can omit it while an earlier one is still valid. */
  refreshToken: string | null;
}

/** A method rejects only if the provider fails. A refusal resolves to null. */
export interface IdentityProvider {
  /** Returns the identity in `credential`, or null if the provider did not issue it for Duebell. */
  verifyCredential(credential: Credential): Promise<Identity | null>;
  /** Redeems the credential's single-use authorization code. Returns null if it is not valid. */
  exchangeCode(credential: Credential): Promise<Grant | null>;
  /** Removes the sign-in link. Succeeds if the token was already revoked. */
  revokeToken(refreshToken: string): Promise<void>;
}

export type IdentityProviders = Record<IdentityProviderName, IdentityProvider>;

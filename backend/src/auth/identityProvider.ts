import type { Credential, IdentityProviderName } from '@duebell/core';

export interface Identity {
  /** The provider's stable id of the user. */
  subject: string;
  email: string | null;
}

export interface IdentityProvider {
  /** Returns the identity in `credential`, or null if the provider did not issue it for Duebell. */
  verifyCredential(credential: Credential): Promise<Identity | null>;
}

export type IdentityProviders = Record<IdentityProviderName, IdentityProvider>;

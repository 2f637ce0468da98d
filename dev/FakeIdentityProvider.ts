import { randomUUID } from 'node:crypto';

import type { Credential } from '@duebell/core';

import type { Grant, Identity, IdentityProvider } from '../backend/src/auth/identityProvider';

/** Accepts any identity token of the form `test:<id>`. */
export class FakeIdentityProvider implements IdentityProvider {
  failsRevocation = false;

  async verifyCredential({ identityToken }: Credential): Promise<Identity | null> {
    const subject = /^test:(.{1,255})$/.exec(identityToken)?.[1];
    return subject === undefined ? null : { subject, email: `${subject}@example.com` };
  }

  async exchangeCode(credential: Credential): Promise<Grant | null> {
    const identity = await this.verifyCredential(credential);
    return identity && { subject: identity.subject, refreshToken: randomUUID() };
  }

  async revokeToken(): Promise<void> {
    if (this.failsRevocation) {
      throw new Error('simulated revocation failure');
    }
  }
}

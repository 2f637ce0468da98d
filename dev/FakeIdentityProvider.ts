import type { Credential } from '@duebell/core';

import type { Identity, IdentityProvider } from '../backend/src/auth/identityProvider';

/** Accepts any identity token of the form `test:<id>`. */
export class FakeIdentityProvider implements IdentityProvider {
  async verifyCredential({ identityToken }: Credential): Promise<Identity | null> {
    const subject = /^test:(.+)$/.exec(identityToken)?.[1];
    return subject === undefined ? null : { subject, email: `${subject}@example.com` };
  }
}

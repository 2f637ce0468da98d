import type { Keychain } from '../frontend/src/platform/keychain';

export class FakeKeychain implements Keychain {
  sessionToken: string | null = null;
  isLocked = false;

  async getSessionToken(): Promise<string | null> {
    if (this.isLocked) {
      throw new Error('the keychain is locked');
    }
    return this.sessionToken;
  }

  async setSessionToken(sessionToken: string): Promise<void> {
    this.sessionToken = sessionToken;
  }

  async deleteSessionToken(): Promise<void> {
    this.sessionToken = null;
  }
}

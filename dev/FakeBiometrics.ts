import type { Biometrics } from '../frontend/src/platform/biometrics';

export class FakeBiometrics implements Biometrics {
  hasScreenLock = true;
  promptResult: 'confirmed' | 'cancelled' | 'lockedOut' = 'confirmed';
  promptCount = 0;

  async isSensorAvailable(): Promise<{ available: boolean }> {
    return { available: this.hasScreenLock };
  }

  async simplePrompt(): Promise<{ success: boolean }> {
    this.promptCount += 1;
    if (!this.hasScreenLock || this.promptResult === 'lockedOut') {
      throw new Error('device authentication is unavailable');
    }
    return { success: this.promptResult === 'confirmed' };
  }
}

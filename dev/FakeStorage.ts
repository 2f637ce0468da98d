import type { KeyValueStorage } from '../frontend/src/platform/storage';

/** SQLite's limit on bound variables before Android 12. */
const MAX_KEY_COUNT = 999;

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  failsReads = false;
  failsWrites = false;
  writtenByteCount = 0;

  async getAllKeys(): Promise<string[]> {
    this.checkAccess(this.failsReads);
    return [...this.values.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.checkAccess(this.failsReads, keys);
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.checkAccess(this.failsWrites);
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
      this.writtenByteCount += new TextEncoder().encode(key + value).length;
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    this.checkAccess(this.failsWrites, keys);
    keys.forEach(key => this.values.delete(key));
  }

  async clear(): Promise<void> {
    this.checkAccess(this.failsWrites);
    this.values.clear();
  }

  private checkAccess(shouldFail: boolean, keys: string[] = []): void {
    if (shouldFail) {
      throw new Error('simulated storage failure');
    }
    if (keys.length > MAX_KEY_COUNT) {
      throw new Error(`${keys.length} keys exceed the limit of ${MAX_KEY_COUNT} SQL variables`);
    }
  }
}

import type { AppLifecycle } from '../frontend/src/platform/appLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private isInForeground = true;
  private readonly listeners = new Set<(isForeground: boolean) => void>();

  isForeground(): boolean {
    return this.isInForeground;
  }

  addListener(listener: (isForeground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.listeners.forEach(listener => listener(isForeground));
  }
}

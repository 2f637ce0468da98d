import type { Connectivity } from '../frontend/src/platform/connectivity';

export class FakeConnectivity implements Connectivity {
  private hasNetwork = true;
  private readonly listeners = new Set<(hasNetwork: boolean) => void>();

  addListener(listener: (hasNetwork: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.hasNetwork);
    return () => this.listeners.delete(listener);
  }

  setHasNetwork(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    this.listeners.forEach(listener => listener(hasNetwork));
  }
}

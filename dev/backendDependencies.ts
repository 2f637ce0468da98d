import type { AppDependencies } from '../backend/src/app';
import { systemClock } from '../backend/src/clock';
import { FakeIdentityProvider } from './FakeIdentityProvider';

/** Returns the backend's dependencies with stand-ins for Apple and Google. */
export function createDevDependencies(databaseUrl: string): AppDependencies {
  const identityProvider = new FakeIdentityProvider();
  return {
    databaseUrl,
    clock: systemClock,
    identityProviders: { apple: identityProvider, google: identityProvider },
    refreshTokenKey: new Uint8Array(32),
    logLevel: 'warn',
  };
}

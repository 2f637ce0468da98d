/** The production entry point of the backend. */
import { buildApp } from './app';
import { createAppleProvider } from './auth/providers/apple';
import { createGoogleProvider } from './auth/providers/google';
import { systemClock } from './clock';
import { ConfigError, readConfig } from './config';
import { checkConnection } from './database/checkConnection';
import { runServer } from './server';

async function startProductionServer(): Promise<void> {
  const config = readConfig(process.env);
  await checkConnection(config.DATABASE_URL);
  const { app, context } = await buildApp({
    databaseUrl: config.DATABASE_URL,
    clock: systemClock,
    identityProviders: {
      apple: createAppleProvider({
        bundleId: config.APPLE_BUNDLE_ID,
        teamId: config.APPLE_TEAM_ID,
        keyId: config.APPLE_KEY_ID,
        privateKey: config.APPLE_PRIVATE_KEY,
      }),
      google: createGoogleProvider({
        clientId: config.GOOGLE_WEB_CLIENT_ID,
        clientSecret: config.GOOGLE_CLIENT_SECRET,
      }),
    },
    refreshTokenKey: config.REFRESH_TOKEN_KEY,
    logLevel: config.LOG_LEVEL,
    trustProxy: config.TRUSTED_PROXIES,
  });
  await runServer(app, context, { host: config.HOST, port: config.PORT });
}

try {
  await startProductionServer();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}

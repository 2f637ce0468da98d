import { generateKeyPairSync, randomBytes } from 'node:crypto';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** A well-formed value for each variable that the production server requires. */
export const PRODUCTION_ENVIRONMENT = {
  DATABASE_URL: 'postgres://duebell@database.invalid:5432/duebell',
  REFRESH_TOKEN_KEY: randomBytes(32).toString('base64'),
  APPLE_BUNDLE_ID: 'app.duebell',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  GOOGLE_WEB_CLIENT_ID: 'web-client-id',
  GOOGLE_CLIENT_SECRET: 'web-client-secret',
};

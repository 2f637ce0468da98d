import { generateKeyPairSync } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { PRODUCTION_ENVIRONMENT } from '../../dev/testing/productionEnvironment';
import { readConfig } from './config';

const ED25519_KEY = generateKeyPairSync('ed25519').privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

describe('readConfig', () => {
  it.each(Object.keys(PRODUCTION_ENVIRONMENT))('requires %s', name => {
    const environment = { ...PRODUCTION_ENVIRONMENT, [name]: undefined };

    expect(() => readConfig(environment)).toThrow(`${name}: is required`);
  });

  it('names every missing variable in one error', () => {
    expect(() => readConfig({})).toThrow(/DATABASE_URL.*APPLE_KEY_ID.*GOOGLE_CLIENT_SECRET/);
  });

  it.each([
    ['DATABASE_URL', 'another protocol', 'mysql://localhost/duebell'],
    ['REFRESH_TOKEN_KEY', 'too few bytes', 'c2hvcnQ='],
    ['APPLE_PRIVATE_KEY', 'no PEM text', 'AuthKey.p8'],
    ['APPLE_PRIVATE_KEY', 'another key type', ED25519_KEY],
    ['PORT', 'letters', 'http'],
    ['LOG_LEVEL', 'an unknown level', 'verbose'],
    ['TRUSTED_PROXIES', 'no address', 'true'],
  ])('refuses %s with %s', (name, _description, value) => {
    expect(() => readConfig({ ...PRODUCTION_ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
  });

  it('uses the default for an empty variable', () => {
    expect(readConfig({ ...PRODUCTION_ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
  });

  it('accepts a private key with escaped line breaks', () => {
    const oneLineKey = PRODUCTION_ENVIRONMENT.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');

    const config = readConfig({ ...PRODUCTION_ENVIRONMENT, APPLE_PRIVATE_KEY: oneLineKey });

    expect(config.APPLE_PRIVATE_KEY.asymmetricKeyType).toBe('ec');
  });

  it('splits TRUSTED_PROXIES', () => {
    const config = readConfig({ ...PRODUCTION_ENVIRONMENT, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

    expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
  });
});

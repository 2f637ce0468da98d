import { createPrivateKey, type KeyObject } from 'node:crypto';

import { z } from 'zod';

const REFRESH_TOKEN_KEY_BYTE_COUNT = 32;

/** A start-up failure that the operator corrects. Its message names the environment variable. */
export class ConfigError extends Error {}

/** Returns null unless `pem` is a P-256 private key. Its line breaks may be written as `\n`. */
function parseSigningKey(pem: string): KeyObject | null {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : null;
  } catch {
    return null;
  }
}

const requiredTextSchema = z.string({ error: 'is required' });

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be a comma-separated list of IP addresses or CIDR ranges',
});

const configSchema = z.object({
  DATABASE_URL: requiredTextSchema.pipe(
    z.url({ protocol: /^postgres(ql)?$/, error: 'must be postgres://user@host:port/database' }),
  ),
  REFRESH_TOKEN_KEY: requiredTextSchema
    .transform(text => Buffer.from(text, 'base64'))
    .refine(
      key => key.length === REFRESH_TOKEN_KEY_BYTE_COUNT,
      `must be ${REFRESH_TOKEN_KEY_BYTE_COUNT} bytes in base64`,
    ),
  APPLE_BUNDLE_ID: requiredTextSchema,
  APPLE_TEAM_ID: requiredTextSchema,
  APPLE_KEY_ID: requiredTextSchema,
  APPLE_PRIVATE_KEY: requiredTextSchema
    .transform(parseSigningKey)
    .refine(key => key !== null, 'must be the PEM text of a P-256 private key'),
  GOOGLE_WEB_CLIENT_ID: requiredTextSchema,
  GOOGLE_CLIENT_SECRET: requiredTextSchema,
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .transform(text => text.split(',').map(address => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
});

/** Throws one `ConfigError` that names every invalid variable. An empty variable counts as unset. */
export function readConfig(environment: NodeJS.ProcessEnv): z.infer<typeof configSchema> {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const messages = result.error.issues.map(
      ({ path, message }) => `${String(path[0])}: ${message}`,
    );
    throw new ConfigError(`invalid configuration: ${messages.join('; ')}`);
  }
  return result.data;
}

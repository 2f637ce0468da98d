import { z } from 'zod';

import { createTextSchema, timezoneSchema } from './primitives';
import { displayNameSchema, userSchema } from './user';

const identityProviderNameSchema = z.enum(['apple', 'google']);
export type IdentityProviderName = z.infer<typeof identityProviderNameSchema>;

/** What the platform's sign-in returns. */
export const credentialSchema = z.object({
  provider: identityProviderNameSchema,
  identityToken: createTextSchema(1, 8_192),
  authorizationCode: createTextSchema(1, 2_048).optional(),
  nonce: createTextSchema(1, 256).optional(),
  displayName: displayNameSchema.optional(),
});
export type Credential = z.infer<typeof credentialSchema>;

export const sessionRequestSchema = credentialSchema.extend({ timezone: timezoneSchema });
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionResponseSchema = z.object({ sessionToken: z.string(), user: userSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH } from './limits';
import { timezoneSchema } from './primitives';
import { createTextSchema } from './text';
import { displayNameSchema, userSchema } from './user';

const identityProviderNameSchema = z.enum(['apple', 'google']);
export type IdentityProviderName = z.infer<typeof identityProviderNameSchema>;

/** What the platform's sign-in returns. */
export const credentialSchema = z.object({
  provider: identityProviderNameSchema,
  identityToken: createTextSchema(1, 8_192),
  authorizationCode: createTextSchema(1, 2_048).nullish(),
  nonce: createTextSchema(1, 256).nullish(),
  /** Any text is accepted, because the user cannot correct the provider's name for them. */
  displayName: z.string().nullish(),
});
export type Credential = z.infer<typeof credentialSchema>;

/** Returns the credential's name, truncated to the limit, or null if that is not a valid name. */
export function getInitialDisplayName({ displayName }: Credential): string | null {
  const characters = Array.from(displayName?.trim() ?? '');
  const truncatedName = characters.slice(0, MAX_DISPLAY_NAME_LENGTH).join('');
  return displayNameSchema.safeParse(truncatedName).data ?? null;
}

export const sessionRequestSchema = credentialSchema.extend({ timezone: timezoneSchema });
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionResponseSchema = z.object({ sessionToken: z.string(), user: userSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

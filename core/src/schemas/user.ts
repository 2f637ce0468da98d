import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH } from './limits';
import { localTimeSchema, storedTimestampSchema, timezoneSchema } from './primitives';
import { headsUpMinSchema, nudgeMinSchema } from './task';
import { createLineSchema } from './text';

export const displayNameSchema = createLineSchema(MAX_DISPLAY_NAME_LENGTH);

export const settingsSchema = z.object({
  displayName: displayNameSchema.nullable(),
  timezone: timezoneSchema,
  quietStart: localTimeSchema,
  quietEnd: localTimeSchema,
  /** The weekdays on which a quiet window starts, with 0 for Sunday. */
  quietDays: z.array(z.int().min(0).max(6)).max(7),
  breakthroughInQuiet: z.boolean(),
  defaultHeadsUpMin: headsUpMinSchema,
  defaultNudgeMin: nudgeMinSchema,
  theme: z.enum(['system', 'light', 'dark']),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsChangesSchema = z
  .strictObject(settingsSchema.shape)
  .partial()
  .refine(({ quietStart, quietEnd }) => quietStart === undefined || quietStart !== quietEnd, {
    path: ['quietEnd'],
    error: 'must differ from quietStart',
  });
export type SettingsChanges = z.infer<typeof settingsChangesSchema>;

export const DEFAULT_SETTINGS: Settings = {
  displayName: null,
  timezone: 'UTC',
  quietStart: '22:00',
  quietEnd: '07:00',
  quietDays: [],
  breakthroughInQuiet: true,
  defaultHeadsUpMin: 15,
  defaultNudgeMin: 10,
  theme: 'system',
};

export const userSchema = settingsSchema.extend({
  id: z.string(),
  email: z.string().nullable(),
  // The server can know a zone that an older phone does not.
  timezone: z.string(),
  /** The time of the last write to each setting. */
  fieldUpdatedAt: z.partialRecord(settingsSchema.keyof(), storedTimestampSchema).default({}),
  createdAt: storedTimestampSchema,
});
export type User = z.infer<typeof userSchema>;

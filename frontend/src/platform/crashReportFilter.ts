import type { ErrorEvent } from '@sentry/react-native';

/**
 * Copies the allowlisted fields of `event`. An exception keeps its type and stack trace but not its
 * message, which can quote user text.
 */
export function filterCrashReport(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: { id: event.user?.id },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism,
      })),
    },
  };
}

import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  captureException(error: unknown): void;
}

export const crashReporterAdapter: CrashReporter = Sentry;

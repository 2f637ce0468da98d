import * as Sentry from '@sentry/react-native';

import { filterCrashReport } from './crashReportFilter';

export interface CrashReporter {
  captureException(error: unknown): void;
  setUser(user: { id: string } | null): void;
}

/** Without `dsn`, Sentry stays uninitialized and the adapter sends nothing. */
export function initializeCrashReporter(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  Sentry.init({
    dsn,
    beforeSend: filterCrashReport,
    // A native crash does not pass through `beforeSend`, so these options limit what it contains.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
    // Nothing is sent unless an error occurs.
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });
}

export const crashReporterAdapter: CrashReporter = Sentry;

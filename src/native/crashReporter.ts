import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../types/deviceAdapters';

/** Also reports native crashes and unhandled errors. Without `dsn` it sends nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs and failed requests hold URLs, whose queries have coordinates and search text.
      maxBreadcrumbs: 0,
      enableCaptureFailedRequests: false,
      enableAutoSessionTracking: false,
      beforeSend: (event) => ({
        ...event,
        user: undefined,
        request: undefined,
        breadcrumbs: undefined,
      }),
    });
  }
  return { reportError: (error) => void Sentry.captureException(error) };
}

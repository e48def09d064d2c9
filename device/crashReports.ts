import type { ErrorEvent } from '@sentry/react-native';

/** Keeps the error's type and stack. Messages, addresses and trails can hold names or tokens. */
export const withoutPersonalData = (event: ErrorEvent): ErrorEvent => ({
  ...event,
  user: undefined,
  request: undefined,
  breadcrumbs: undefined,
  extra: undefined,
  message: undefined,
  exception: {
    values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
      type,
      stacktrace,
      mechanism,
    })),
  },
});

/** Sentry is large, so it loads after the first screen, and only when a DSN is set. */
export function startCrashReports(dsn: string | undefined) {
  const loading = dsn
    ? import('@sentry/react-native').then((sentry) => {
        sentry.init({
          dsn,
          sendDefaultPii: false,
          maxBreadcrumbs: 0,
          beforeSend: withoutPersonalData,
        });
        return sentry;
      })
    : undefined;
  return {
    report: (error: unknown): void =>
      void loading?.then((sentry) => sentry.captureException(error)),
  };
}

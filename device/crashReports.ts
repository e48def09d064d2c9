import type { ErrorEvent, Exception, ReactNativeOptions, StackFrame } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const bundleExtension = /\.(js|bundle|jsbundle)$/;

const sanitizeFrame = (frame: StackFrame): StackFrame => ({
  // For a browser error with no stack, `filename` comes from the page URL, which can hold a token.
  filename: bundleExtension.test(frame.filename ?? '') ? frame.filename : undefined,
  function: frame.function,
  lineno: frame.lineno,
  colno: frame.colno,
  in_app: frame.in_app,
});

const sanitizeException = ({ type, stacktrace, mechanism }: Exception): Exception => ({
  type,
  stacktrace: stacktrace && { frames: stacktrace.frames?.map(sanitizeFrame) },
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
});

/** An allowlist: messages, URLs, tags, contexts and breadcrumbs can hold names or tokens. */
const sanitizeEvent = (event: ErrorEvent): ErrorEvent => ({
  type: event.type,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  environment: event.environment,
  release: event.release,
  dist: event.dist,
  exception: { values: event.exception?.values?.map(sanitizeException) },
});

/** The `release` and `dist` under which Sentry's build step uploads source maps. */
function getReleaseOptions() {
  const config = Constants.expoConfig;
  const isIos = Platform.OS === 'ios';
  const appId = isIos ? config?.ios?.bundleIdentifier : config?.android?.package;
  const buildNumber = (isIos ? config?.ios?.buildNumber : config?.android?.versionCode) ?? 1;
  return { release: `${appId}@${config?.version}+${buildNumber}`, dist: String(buildNumber) };
}

export const buildSentryOptions = (dsn: string): ReactNativeOptions => ({
  dsn,
  ...getReleaseOptions(),
  // Native reports and sessions bypass `beforeSend`, and carry an installation id.
  enableNative: false,
  enableAutoSessionTracking: false,
  sendClientReports: false,
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  beforeSend: sanitizeEvent,
});

/** Sentry is large, so it loads after the first screen, and only when a DSN is set. */
export function startCrashReports(dsn: string | undefined) {
  const loading = dsn
    ? import('@sentry/react-native').then((sentry) => {
        sentry.init(buildSentryOptions(dsn));
        return sentry;
      })
    : undefined;
  return {
    report: (error: unknown): void =>
      void loading?.then((sentry) => sentry.captureException(error)),
  };
}

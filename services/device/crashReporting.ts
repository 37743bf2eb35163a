import {
  captureException,
  type ErrorEvent,
  type Exception,
  init as initSentry,
  type StackFrame,
} from '@sentry/react-native';
import pick from 'lodash/pick';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const;
const BUNDLE_FILENAME = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;
const API_ERROR_MESSAGE = /^Request failed with code=[a-z_]+, status=(\d+|null)$/;

/** A stack begins with the error's message, whose lines Sentry can mistake for frames. */
function sanitizeFrame(frame: StackFrame, message: string): StackFrame {
  return {
    ...pick(frame, 'lineno', 'colno', 'in_app'),
    filename: BUNDLE_FILENAME.test(frame.filename ?? '') ? frame.filename : undefined,
    function: message.includes(frame.function ?? '') ? undefined : frame.function,
  };
}

/** A message can quote any data: drizzle's lists the statement's parameters. */
function sanitizeException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: API_ERROR_MESSAGE.test(value) ? value : undefined,
    mechanism: mechanism && pick(mechanism, 'type', 'handled'),
    stacktrace: { frames: stacktrace?.frames?.map((frame) => sanitizeFrame(frame, value)) },
  };
}

/** Copies only the fields that cannot hold personal data, so a new SDK field is dropped. */
function sanitizeEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, EVENT_FIELDS),
    type: undefined,
    exception: { values: event.exception?.values?.map(sanitizeException) },
    contexts: {
      os: pick(event.contexts?.os, 'name', 'version'),
      device: pick(event.contexts?.device, 'manufacturer', 'model'),
    },
  };
}

export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) {
    return;
  }
  initSentry({
    dsn,
    sendDefaultPii: false,
    beforeSend: sanitizeEvent,
    // Unlike `beforeBreadcrumb`, this also reaches the native SDKs.
    maxBreadcrumbs: 0,
    // The native SDKs would send these themselves, without calling `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
}

/** Does nothing unless `startCrashReporting` received a DSN. */
export function reportError(error: unknown): void {
  captureException(error);
}

import { captureException, captureMessage, init } from '@sentry/react-native';

/**
 * @typedef {{method: string, url: string, status: number | null, code: string}} FailedRequest
 * @typedef {object} CrashReporter
 * @property {(error: Error) => void} reportError
 * @property {(request: FailedRequest) => void} reportFailedRequest
 */

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

// The engine's messages for these types name identifiers. Any other message can quote user data.
const ENGINE_ERROR_TYPES = ['ReferenceError', 'TypeError'];

const EVENT_FIELDS = [
  'debug_meta',
  'dist',
  'environment',
  'event_id',
  'fingerprint',
  'level',
  'message',
  'platform',
  'release',
  'sdk',
  'tags',
  'timestamp',
];

function pickFields(object = {}, names) {
  return Object.fromEntries(Object.entries(object).filter(([name]) => names.includes(name)));
}

function scrubException({ value, ...exception }) {
  return {
    ...exception,
    value: ENGINE_ERROR_TYPES.includes(exception.type) ? value : '[Filtered]',
  };
}

/** Keeps an allowlist of fields: no breadcrumbs, user, request, extra data or device name. */
function scrubEvent(event) {
  return {
    ...pickFields(event, EVENT_FIELDS),
    exception: event.exception && { values: event.exception.values.map(scrubException) },
    contexts: {
      os: pickFields(event.contexts?.os, ['name', 'version']),
      device: pickFields(event.contexts?.device, ['family', 'model']),
    },
  };
}

/**
 * Starts Sentry, which also captures unhandled errors. Without `dsn` nothing is sent.
 * @param {string | undefined} dsn
 * @returns {CrashReporter}
 */
export function createCrashReporter(dsn) {
  // Native crashes bypass `beforeSend`, so breadcrumbs are not recorded in the first place.
  if (dsn) init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent });
  const reportedMessages = new Set();

  return {
    reportError(error) {
      captureException(error);
    },
    reportFailedRequest({ method, url, status, code }) {
      const route = url.split('?')[0].replace(UUID_PATTERN, ':id');
      const message = `${method} ${route} failed: ${status ?? 'no response'} (${code})`;
      // Polling and the rack queue repeat a failing request every few seconds.
      if (reportedMessages.has(message)) return;
      reportedMessages.add(message);
      captureMessage(message, {
        level: status >= 500 ? 'error' : 'warning',
        fingerprint: [message],
      });
    },
  };
}

/** Turns every area's handlers, triggers and jobs into Cloud Functions, given their services. */
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { Refusal, sentenceFor } from '../data/refusal';
import { handlers, jobs, triggers } from './areas';
import type { ServerServices, SignIn } from './core/context';

const region = 'us-central1';

const codesByReason: Record<string, FunctionsErrorCode> = {
  'signed-out': 'unauthenticated',
  'not-allowed': 'permission-denied',
  suspended: 'permission-denied',
  'not-found': 'not-found',
  'invalid-input': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  'service-unavailable': 'unimplemented',
  busy: 'aborted',
};

function asHttpsError(error: unknown): HttpsError {
  if (error instanceof Refusal) {
    const { reason, message, field } = error;
    const code = codesByReason[reason] ?? 'failed-precondition';
    return new HttpsError(code, message, field ? { reason, field } : { reason });
  }
  logError(error);
  return new HttpsError('internal', sentenceFor(error), { reason: 'server-error' });
}

const signInOf = ({ auth }: CallableRequest): SignIn | null =>
  auth
    ? {
        uid: auth.uid,
        email: auth.token.email ?? '',
        isEmailVerified: auth.token.email_verified ?? false,
        at: new Date(auth.token.auth_time * 1000),
      }
    : null;

// Google's front end appends the address that it saw; earlier entries are the caller's own word.
const addressOf = ({ rawRequest }: CallableRequest) =>
  rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? '';

const mapValues = <From, To>(named: Record<string, From>, make: (value: From) => To) =>
  Object.fromEntries(Object.entries(named).map(([name, value]) => [name, make(value)]));

export function createBackend(services: ServerServices) {
  const context = () => ({ now: new Date(), services });
  return {
    ...mapValues(handlers, (handle) =>
      onCall<unknown>({ region }, async (request) => {
        const from = { signIn: signInOf(request), address: addressOf(request) };
        try {
          return await handle({ ...context(), ...from, defersTasks: true }, request.data);
        } catch (error) {
          throw asHttpsError(error);
        }
      }),
    ),
    ...mapValues(triggers, ({ document, event, run }) => {
      const options = { region, document, retry: true };
      return event === 'created'
        ? onDocumentCreated(
            options,
            ({ data, params }) => data && run(context(), { after: data }, params),
          )
        : onDocumentWritten(options, ({ data, params }) => data && run(context(), data, params));
    }),
    ...mapValues(jobs, ({ schedule, run }) =>
      onSchedule({ region, schedule, timeoutSeconds: 540 }, () => run(context())),
    ),
  };
}

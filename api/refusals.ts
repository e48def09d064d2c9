import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { z } from 'zod';
import { offlineRefusal, Refusal } from '../data/refusal';

const serverDetails = z.object({ reason: z.string(), field: z.string().optional() });

const unreachable = [
  'unavailable',
  'auth/network-request-failed',
  'functions/internal',
  'functions/unavailable',
  'functions/deadline-exceeded',
];

const wrongCredentials = ['wrong-credentials', 'That email and password don’t match.'] as const;
const signedOut = ['signed-out', 'Please sign in again.'] as const;

const refusalsByCode: Record<string, readonly [reason: string, sentence: string, field?: string]> =
  {
    'permission-denied': ['not-allowed', 'This isn’t available to your account.'],
    'auth/invalid-credential': wrongCredentials,
    'auth/wrong-password': wrongCredentials,
    'auth/user-not-found': wrongCredentials,
    'auth/user-token-expired': signedOut,
    'functions/unauthenticated': signedOut,
    'auth/user-disabled': ['suspended', 'This account is suspended.'],
    'auth/too-many-requests': ['rate-limited', 'Too many tries. Wait a few minutes and try again.'],
    'auth/invalid-email': [
      'invalid-input',
      'Enter an email address like pat@example.com.',
      'email',
    ],
    'auth/email-already-in-use': ['email-taken', 'That email already has an account.', 'email'],
  };

/** Firebase's errors as refusals that a person can read. Anything unexpected passes through. */
export function asRefusal(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const details = error instanceof FunctionsError && serverDetails.safeParse(error.details).data;
  // The SDK appends the HTTP status to the server's sentence.
  if (details)
    return new Refusal(details.reason, error.message.replace(/ \[\d+\]$/, ''), details.field);
  if (unreachable.includes(error.code)) return offlineRefusal();
  const known = refusalsByCode[error.code];
  return known ? new Refusal(...known) : error;
}

export const explained = <Result>(work: Promise<Result>): Promise<Result> =>
  work.catch((error: unknown) => Promise.reject(asRefusal(error)));

/** What every call goes through: sign-in, the live user document, role, schema and rate. */
import { isProRole, type Role, type User } from '../../data/account/records';
import { calls, type CallName, type CallReply, type ParsedInput } from '../../data/calls';
import { Refusal } from '../../data/refusal';
import { readSnapshot } from './batchedReads';
import type { CallContext, RequestContext, SignIn } from './context';
import { getCounterRef, spendAllowance, type RateLimit } from './rateLimit';
import { read, ref } from './store';

export type Handler<Name extends CallName> = (
  context: RequestContext,
  data: unknown,
) => Promise<CallReply<Name>>;

type Body<Name extends CallName, Given> = (
  context: Given,
  input: ParsedInput<Name>,
) => Promise<CallReply<Name>>;

export function parseInput<Name extends CallName>(name: Name, data: unknown): ParsedInput<Name> {
  const result = calls[name].input.safeParse(data, {
    error: () => 'Some details are missing or not valid.',
  });
  if (result.success) return result.data as ParsedInput<Name>;
  const [issue] = result.error.issues;
  throw new Refusal('invalid-input', issue?.message ?? '', issue?.path.join('.'));
}

const signedOut = () => new Refusal('signed-out', 'Please sign in again.');

export function requireSignIn({ signIn }: RequestContext): SignIn {
  if (!signIn) throw signedOut();
  return signIn;
}

interface HandlerOptions {
  roles: readonly Role[];
  limit?: RateLimit;
  /** For a parent's rights over a child's data, which a suspension does not end. */
  allowSuspended?: boolean;
}

export function requireNotSuspended({ suspendedAt }: User): void {
  if (suspendedAt) throw new Refusal('suspended', 'This account is suspended.');
}

/** A call for people with a profile in one of these roles. */
export function handler<Name extends CallName>(
  name: Name,
  options: HandlerOptions,
  body: Body<Name, CallContext>,
): Handler<Name> {
  return async (context, data) => {
    const signIn = requireSignIn(context);
    const counterKey = `${name}/${signIn.uid}`;
    // A token outlives revocation and deletion by up to an hour; the document does not.
    const [caller, callerProfile, counter] = await Promise.all([
      read(ref('users', signIn.uid)),
      options.roles.every(isProRole) ? read(ref('proProfiles', signIn.uid)) : undefined,
      options.limit && readSnapshot(getCounterRef(counterKey)),
    ]);
    if (!caller || caller.deletedAt) throw signedOut();
    if (!options.allowSuspended) requireNotSuspended(caller);
    if (!options.roles.includes(caller.role)) {
      const sentence = caller.role === 'child' ? 'Ask your parent' : 'Your account can’t do that.';
      throw new Refusal('not-allowed', sentence);
    }
    const input = parseInput(name, data);
    if (options.limit) await spendAllowance(context, counterKey, options.limit, 1, counter);
    return body({ ...context, signIn, caller, callerProfile }, input);
  };
}

/** A call that comes before there is a profile. Its body decides who may make it. */
export function openHandler<Name extends CallName>(
  name: Name,
  body: Body<Name, RequestContext>,
): Handler<Name> {
  return async (context, data) => body(context, parseInput(name, data));
}

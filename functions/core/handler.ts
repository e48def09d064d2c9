/** What every call goes through: sign-in, the live user document, role, schema and rate. */
import type { Role } from '../../data/account/records';
import { calls, type CallName, type CallReply, type ParsedInput } from '../../data/calls';
import { Refusal } from '../../data/refusal';
import type { CallContext, RequestContext, SignIn } from './context';
import { spendAllowance, type RateLimit } from './rateLimit';
import { read, ref } from './store';

export type Handler<Name extends CallName> = (
  context: RequestContext,
  data: unknown,
) => Promise<CallReply<Name>>;

type Body<Name extends CallName, Given> = (
  context: Given,
  input: ParsedInput<Name>,
) => Promise<CallReply<Name>>;

function parseInput<Name extends CallName>(name: Name, data: unknown): ParsedInput<Name> {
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

/** A call for people with a profile in one of these roles. */
export function handler<Name extends CallName>(
  name: Name,
  { roles, limit }: { roles: readonly Role[]; limit?: RateLimit },
  body: Body<Name, CallContext>,
): Handler<Name> {
  return async (context, data) => {
    const signIn = requireSignIn(context);
    // A token outlives revocation and deletion by up to an hour; the document does not.
    const caller = await read(ref('users', signIn.uid));
    if (!caller || caller.deletedAt) throw signedOut();
    if (caller.suspendedAt) throw new Refusal('suspended', 'This account is suspended.');
    if (!roles.includes(caller.role)) {
      const sentence = caller.role === 'child' ? 'Ask your parent' : 'Your account can’t do that.';
      throw new Refusal('not-allowed', sentence);
    }
    const input = parseInput(name, data);
    if (limit) await spendAllowance(context, `${name}/${caller.id}`, limit);
    return body({ ...context, signIn, caller }, input);
  };
}

/** A call that comes before there is a profile. Its body decides who may make it. */
export function openHandler<Name extends CallName>(
  name: Name,
  body: Body<Name, RequestContext>,
): Handler<Name> {
  return async (context, data) => body(context, parseInput(name, data));
}

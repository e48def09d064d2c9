import { signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import type { CallInput, CallName, CallReply } from '../data/calls';
import { isRefusal } from '../data/refusal';
import { connection } from './connection';
import { requireOnline } from './network';
import { expectPendingTask } from './pendingTasks';
import { asRefusal } from './refusals';

/** Makes a server call. It rejects with a Refusal, and one of "signed out" returns to Welcome. */
export async function call<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Promise<CallReply<Name>> {
  requireOnline();
  const { auth, functions } = connection();
  // The SDK would send an undefined field as null; JSON leaves it out.
  const data: unknown = JSON.parse(JSON.stringify(input));
  try {
    const reply = await httpsCallable<unknown, CallReply<Name>>(functions, name)(data);
    expectPendingTask();
    return reply.data;
  } catch (error) {
    const refusal = asRefusal(error);
    if (isRefusal(refusal, 'signed-out')) await signOut(auth);
    throw refusal;
  }
}

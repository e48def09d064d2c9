import './emulatorEnv';
import './functions/retryClosedTransactions';
import type { CallInput, CallName, CallReply } from '../data/calls';
import { handlers } from '../functions/areas';
import type { Context } from '../functions/core/context';
import { devServices } from './functions/services';
import { emailOf } from './town/cast';

/** Makes calls as someone, inside this process, where the clock and the services can be chosen. */
export const actAs =
  (uid: string, { email = emailOf(uid), ...chosen }: Partial<Context> & { email?: string } = {}) =>
  <Name extends CallName>(name: Name, input: CallInput<Name>): Promise<CallReply<Name>> => {
    const context = { now: new Date(), services: devServices, ...chosen };
    return handlers[name](
      { ...context, signIn: { uid, email, isEmailVerified: true, at: context.now }, address: uid },
      input,
    );
  };

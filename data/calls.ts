/** The typed map of calls that the app and the server both compile against. */
import type { z } from 'zod';
import { accountCalls } from './account/calls';
import { privacyCalls } from './account/privacy/calls';
import { adminCalls } from './admin/calls';
import { reportsCalls } from './admin/reports/calls';
import { bookingCalls } from './booking/calls';
import { reviewsCalls } from './booking/reviews/calls';
import { discoverCalls } from './discover/calls';
import { programsCalls } from './discover/programs/calls';
import { familyCalls } from './family/calls';
import { mediaCalls } from './media/calls';
import { messagesCalls } from './messages/calls';
import { moneyCalls } from './money/calls';
import { teamsCalls } from './teams/calls';
import { importCalls } from './teams/import/calls';
import { scheduleCalls } from './teams/schedule/calls';

export const calls = {
  ...accountCalls,
  ...privacyCalls,
  ...adminCalls,
  ...reportsCalls,
  ...bookingCalls,
  ...reviewsCalls,
  ...discoverCalls,
  ...programsCalls,
  ...familyCalls,
  ...mediaCalls,
  ...messagesCalls,
  ...moneyCalls,
  ...teamsCalls,
  ...importCalls,
  ...scheduleCalls,
};

type Calls = typeof calls;

export type CallName = keyof Calls;
export type CallInput<Name extends CallName> = z.input<Calls[Name]['input']>;
export type ParsedInput<Name extends CallName> = z.output<Calls[Name]['input']>;
export type CallReply<Name extends CallName> = NonNullable<Calls[Name]['reply']>[0];

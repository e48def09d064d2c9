import type { CallName } from '../../data/calls';
import type { Handler } from './handler';
import type { Job } from './job';
import type { Trigger } from './trigger';

/** One area's share of the backend. Each key becomes a deployed function's name. */
export interface Area<Calls> {
  handlers: { [Name in keyof Calls & CallName]: Handler<Name> };
  triggers: Record<string, Trigger>;
  jobs: Record<string, Job>;
}

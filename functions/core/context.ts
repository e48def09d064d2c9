import type { ProProfile, User } from '../../data/account/records';
import type { MediaServerServices } from '../media/services';
import type { MoneyServerServices } from '../money/services';

/** Plain text only, so that what users typed stays text. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Vendors' services, handed in by the entry. Calls that need an absent one refuse. */
export interface ServerServices extends MediaServerServices, MoneyServerServices {
  mailer?: Mailer;
}

/** Handlers never read the clock or pick a vendor themselves. */
export interface Context {
  now: Date;
  services: ServerServices;
  /** If true, a task runs in `onTaskCreated`, after the reply. Otherwise, right after its commit. */
  defersTasks?: boolean;
}

export interface SignIn {
  uid: string;
  /** Empty for a child. */
  email: string;
  isEmailVerified: boolean;
  /** When the person last proved who they are. */
  at: Date;
}

export interface RequestContext extends Context {
  signIn: SignIn | null;
  /** The network address, for limiting callers who are not signed in. */
  address: string;
}

export interface CallContext extends RequestContext {
  signIn: SignIn;
  caller: User;
  /** Prefetched only for a call that is restricted to pros. */
  callerProfile?: ProProfile;
}

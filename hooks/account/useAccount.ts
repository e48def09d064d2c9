import { createContext, useMemo } from 'react';
import { ownProProfile, ownUser } from '../../api/account/profile';
import type { Identity } from '../../api/account/signIn';
import { isProRole, type ProProfile, type User } from '../../data/account/records';
import type { Loadable } from '../../data/loadable';
import { useProvided } from '../handedIn';
import { useLive } from '../useLive';

export interface Account {
  user: User;
  email: string;
  /** Null unless the user is a coach, trainer or media pro. */
  pro: ProProfile | null;
}

export const AccountContext = createContext<Account | null>(null);

/** Subscribes to the signed-in user's profile again. */
export const ReloadAccountContext = createContext<(() => void) | null>(null);

/** The signed-in person, live. Only for routes that come after profile setup. */
export const useAccount = (): Account => useProvided(AccountContext);

/** The same, for routes whose audience is pros. */
export function usePro(): Account & { pro: ProProfile } {
  const { pro, ...account } = useAccount();
  if (!pro) throw new Error('This route is only for pros.');
  return { ...account, pro };
}

/** Loads what `useAccount` gives. The data is null while a sign-in has no profile yet. */
export function useAccountOf({ uid, email }: Identity): Loadable<Account | null> {
  const userState = useLive(ownUser(uid));
  const user = userState.data;
  const isPro = Boolean(user && isProRole(user.role));
  const proState = useLive(isPro ? ownProProfile(uid) : null);
  const pro = isPro ? proState.data : null;

  const data = useMemo(
    () => user && (pro === undefined ? undefined : { user, email, pro }),
    [user, email, pro],
  );
  return { ...(isPro ? proState : userState), data };
}

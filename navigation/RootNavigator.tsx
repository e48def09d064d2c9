import { useEffect, useState } from 'react';
import { signOut, type Identity } from '../api/account/signIn';
import { Column } from '../components';
import {
  AccountContext,
  ReloadAccountContext,
  useAccountOf,
  type Account,
} from '../hooks/account/useAccount';
import { useDiscardSyncOnSignOut } from '../hooks/calendar/useRunningSync';
import { useDevice } from '../hooks/handedIn';
import { useClearFilesOnSignOut } from '../hooks/useClearFilesOnSignOut';
import { LaunchScreen } from '../screens/account/LaunchScreen';
import { followIdentity, useIdentity } from '../stores/identity';
import { setOnline } from '../stores/network';
import { SuspendedRoute } from './account/privacy/SuspendedRoute';
import { pruneTeamCopies } from '../stores/teams/pruneTeamCopies';
import { AudienceStack } from './AudienceStack';
import { CalendarSync } from './calendar/CalendarSync';
import { createLaunchUrlConsumer, type LaunchUrlConsumer } from './linking';
import { TeamCachePruner } from './teams/TeamCachePruner';
import type { Audience } from './types';

/** The sign-in and the live profile decide which routes exist, so onboarding resumes by itself. */
export function RootNavigator() {
  const { network } = useDevice();
  const identity = useIdentity((state) => state.identity);
  const [consumeLaunchUrl] = useState(createLaunchUrlConsumer);
  useDiscardSyncOnSignOut();
  useClearFilesOnSignOut();
  useEffect(() => followIdentity(), []);
  useEffect(() => network.watch(setOnline), [network]);

  if (identity) {
    return <SignedIn key={identity.uid} identity={identity} consumeLaunchUrl={consumeLaunchUrl} />;
  }
  return (
    <Column>
      {identity === null ? (
        <AudienceStack audience="signedOut" consumeLaunchUrl={consumeLaunchUrl} />
      ) : (
        <LaunchScreen onSignOut={signOut} />
      )}
    </Column>
  );
}

function audienceOf(account: Account | null): Audience {
  if (!account) return 'newcomer';
  return account.pro?.onboarded === false ? 'newPro' : account.user.role;
}

interface SignedInProps {
  identity: Identity;
  consumeLaunchUrl: LaunchUrlConsumer;
}

function SignedIn({ identity, consumeLaunchUrl }: SignedInProps) {
  const state = useAccountOf(identity);
  const account = state.data;

  // A child never sets up a profile, so a sign-in with no address and no profile was removed.
  const removed = account === null ? identity.email === '' : Boolean(account?.user.deletedAt);
  useEffect(() => {
    if (removed) void signOut();
  }, [removed]);

  // TeamCachePruner is not mounted for a suspended user, who has access to no team.
  const isSuspended = Boolean(account?.user.suspendedAt);
  useEffect(() => {
    if (isSuspended) pruneTeamCopies(identity.uid, []).catch(console.warn);
  }, [isSuspended, identity.uid]);

  return (
    <Column width={account?.user.role === 'admin' ? 'console' : 'app'}>
      {account === undefined || removed ? (
        <LaunchScreen account={state} onSignOut={signOut} />
      ) : account?.user.suspendedAt ? (
        <SuspendedRoute account={account} />
      ) : (
        <AccountContext value={account}>
          <ReloadAccountContext value={state.retry}>
            <AudienceStack audience={audienceOf(account)} consumeLaunchUrl={consumeLaunchUrl} />
          </ReloadAccountContext>
          {account && <CalendarSync />}
          {account && account.user.role !== 'admin' && <TeamCachePruner />}
        </AccountContext>
      )}
    </Column>
  );
}

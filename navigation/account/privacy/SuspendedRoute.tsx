import { fetchManagedChildren } from '../../../api/account/privacy/children';
import { signOut } from '../../../api/account/signIn';
import { subStatusAt } from '../../../domain/account/standing';
import type { Account } from '../../../hooks/account/useAccount';
import { useDevice, useServices } from '../../../hooks/handedIn';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { SuspendedScreen } from '../../../screens/account/privacy/SuspendedScreen';
import { useChildDataMenu } from './useChildDataMenu';

export function SuspendedRoute({ account: { user, pro } }: { account: Account }) {
  const { otherApps } = useDevice();
  const { subscriptions } = useServices();
  const now = useNow();
  const family = useLive(fetchManagedChildren());
  const buildChildMenu = useChildDataMenu(family.retry);
  const hasActivePlan = pro !== null && subStatusAt(pro, now) === 'active';
  return (
    <SuspendedScreen
      family={family}
      buildChildMenu={buildChildMenu}
      // A child cannot open links.
      contactEmail={user.child ? undefined : process.env.EXPO_PUBLIC_OPERATOR_EMAIL}
      onSendEmail={(address) => otherApps.open(`mailto:${address}`)}
      // `confirmPlan` refuses a suspended caller. The `renewPlans` job reads the cancellation.
      onCancelPlan={hasActivePlan && subscriptions ? () => subscriptions.cancel() : undefined}
      onSignOut={signOut}
    />
  );
}

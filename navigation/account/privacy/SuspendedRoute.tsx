import { fetchManagedChildren } from '../../../api/account/privacy/children';
import { signOut } from '../../../api/account/signIn';
import { useLive } from '../../../hooks/useLive';
import { SuspendedScreen } from '../../../screens/account/privacy/SuspendedScreen';
import { useChildDataMenu } from './useChildDataMenu';

export function SuspendedRoute() {
  const family = useLive(fetchManagedChildren());
  const buildChildMenu = useChildDataMenu(family.retry);
  return <SuspendedScreen family={family} buildChildMenu={buildChildMenu} onSignOut={signOut} />;
}

import { signOut } from '../../api/account/signIn';
import { call } from '../../api/call';
import { adultRoles } from '../../data/account/records';
import { ReloadAccountContext } from '../../hooks/account/useAccount';
import { useProvided, useServices } from '../../hooks/handedIn';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { ProfileSetupScreen } from '../../screens/account/ProfileSetupScreen';
import { RolePickerScreen } from '../../screens/account/RolePickerScreen';
import type { RouteProps } from '../types';

export function RolePickerRoute({ navigation }: RouteProps<'RolePicker'>) {
  return (
    <RolePickerScreen
      onPick={(role) => navigation.navigate('ProfileSetup', { role })}
      onSignOut={signOut}
    />
  );
}

export function ProfileSetupRoute({ route }: RouteProps<'ProfileSetup'>) {
  const role = adultRoles.find((known) => known === route.params.role) ?? 'parent';
  const reloadAccount = useProvided(ReloadAccountContext);
  return (
    <ProfileSetupScreen
      accountRole={role}
      cardsAvailable={Boolean(useServices().cardPayments)}
      onPickPhoto={usePhotoUpload('profile')}
      onSubmit={async ({ pro, ...person }) => {
        await call('completeProfile', { role, ...person, ...pro });
        // A listener that started before the user document existed can miss its creation.
        reloadAccount();
      }}
    />
  );
}

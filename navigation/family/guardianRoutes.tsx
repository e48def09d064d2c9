import { useState } from 'react';
import { call } from '../../api/call';
import { fetchInvitationPreview } from '../../api/family/guardians';
import { AwaitRecord, useFeedback } from '../../components';
import { useManagedChildren } from '../../hooks/family/useManagedChildren';
import { useDevice } from '../../hooks/handedIn';
import { useLive } from '../../hooks/useLive';
import { GuardianInvitationScreen } from '../../screens/family/GuardianInvitationScreen';
import { InviteGuardianScreen } from '../../screens/family/InviteGuardianScreen';
import { useIdentity } from '../../stores/identity';
import type { RouteProps } from '../types';

export function InviteGuardianRoute({ navigation, route }: RouteProps<'InviteGuardian'>) {
  const { toast } = useFeedback();
  const [token] = useState(useDevice().randomToken);
  return (
    <AwaitRecord title="Invite a guardian" state={useManagedChildren()}>
      {(family) => (
        <InviteGuardianScreen
          family={family}
          childId={route.params.childId}
          onInvite={async (invitation) => {
            await call('inviteGuardian', { ...invitation, token });
            toast('Invitation sent');
            navigation.goBack();
          }}
        />
      )}
    </AwaitRecord>
  );
}

export function GuardianInvitationRoute({ navigation, route }: RouteProps<'GuardianInvitation'>) {
  const { token } = route.params;
  const { toast } = useFeedback();
  const currentEmail = useIdentity((state) => state.identity?.email);
  return (
    <AwaitRecord title="Invitation" state={useLive(fetchInvitationPreview(token))}>
      {(invitation) => (
        <GuardianInvitationScreen
          invitation={invitation}
          currentEmail={currentEmail}
          onAccept={async () => {
            const { childIds } = await call('acceptGuardianInvitation', { token });
            toast('You’re now a guardian');
            navigation.replace('Child', { childId: childIds[0] ?? '' });
          }}
          onSignUp={(email) => navigation.navigate('SignUp', { email })}
          onSignIn={(email) => navigation.navigate('SignIn', { email })}
          onClose={navigation.goBack}
        />
      )}
    </AwaitRecord>
  );
}

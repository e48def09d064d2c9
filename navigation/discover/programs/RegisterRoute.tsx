import { call } from '../../../api/call';
import { watchListing } from '../../../api/discover/listings';
import { watchFamilyRegistrationsInProgram } from '../../../api/discover/registrations';
import { AwaitRecord, useFeedback } from '../../../components';
import type { SignUpFields } from '../../../data/discover/programs/calls';
import { allLoaded, mapLoadable } from '../../../data/loadable';
import { useAccount } from '../../../hooks/account/useAccount';
import { useChildren } from '../../../hooks/family/useChildren';
import { useLive } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { RegisterScreen } from '../../../screens/discover/programs/RegisterScreen';
import type { RouteProps } from '../../types';

export function RegisterRoute({ navigation, route }: RouteProps<'Register'>) {
  const { listingId } = route.params;
  const { user } = useAccount();
  const { toast } = useFeedback();
  const now = useNow();
  const parts = allLoaded({
    listing: useLive(watchListing(listingId)),
    familyChildren: useChildren(),
    registrations: useLive(watchFamilyRegistrationsInProgram(user.id, listingId)),
  });
  const state = mapLoadable(parts, ({ listing, ...family }) => listing && { listing, ...family });

  async function submitSignUp(fields: SignUpFields) {
    const { registrationIds } = await call('registerChildren', { listingId, ...fields });
    const [registrationId] = registrationIds;
    if (registrationId && registrationIds.length === 1) {
      navigation.replace('Registration', { registrationId });
    } else {
      toast('Sign-ups sent to the organizer');
      navigation.replace('MyRegistrations');
    }
  }

  return (
    <AwaitRecord title="Register" state={state}>
      {(loaded) => (
        <RegisterScreen
          {...loaded}
          parentId={user.id}
          now={now}
          onAddChild={() => navigation.navigate('AddChild')}
          onSubmit={submitSignUp}
        />
      )}
    </AwaitRecord>
  );
}

import { call } from '../../api/call';
import { usePro } from '../../hooks/account/useAccount';
import { CheckConsentScreen } from '../../screens/account/CheckConsentScreen';
import { VerificationStatusScreen } from '../../screens/account/VerificationStatusScreen';
import type { RouteProps } from '../types';

export function VerificationRoute() {
  return <Verification />;
}

export function FirstVerificationRoute({ navigation }: RouteProps<'FirstVerification'>) {
  return <Verification onContinue={() => navigation.navigate('FirstSubscription')} />;
}

function Verification({ onContinue }: { onContinue?: () => void }) {
  const { user, pro } = usePro();
  return pro.verifyStatus === 'not_started' ? (
    <CheckConsentScreen
      name={user.name}
      onConsent={(consent) => call('requestVerification', consent)}
      onSkip={onContinue}
    />
  ) : (
    <VerificationStatusScreen
      status={pro.verifyStatus}
      rejectionReason={pro.rejectionReason}
      onContinue={onContinue}
    />
  );
}

import { useState } from 'react';
import { call } from '../../api/call';
import { usePro } from '../../hooks/account/useAccount';
import { useStanding } from '../../hooks/account/useStanding';
import { CheckConsentScreen } from '../../screens/account/CheckConsentScreen';
import { VerificationStatusScreen } from '../../screens/account/VerificationStatusScreen';
import { useIdentity } from '../../stores/identity';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';

export function VerificationRoute() {
  return <Verification />;
}

export function FirstVerificationRoute({ navigation }: RouteProps<'FirstVerification'>) {
  return <Verification onContinue={() => navigation.navigate('FirstSubscription')} />;
}

function Verification({ onContinue }: { onContinue?: () => void }) {
  const { navigate } = useAppNavigation();
  const { user, pro } = usePro();
  const email = useIdentity((state) => state.identity?.email ?? '');
  const isLapsed = useStanding() === 'lapsed';
  const [isCorrecting, setIsCorrecting] = useState(false);

  if (pro.verifyStatus === 'not_started' || (pro.verifyStatus === 'pending' && isCorrecting)) {
    return (
      <CheckConsentScreen
        name={pro.checkConsent?.legalName ?? user.name}
        email={email}
        onConsent={async (consent) => {
          await call('requestVerification', consent);
          setIsCorrecting(false);
        }}
        onSkip={isCorrecting ? undefined : onContinue}
        onCancelCorrection={isCorrecting ? () => setIsCorrecting(false) : undefined}
      />
    );
  }
  return (
    <VerificationStatusScreen
      status={pro.verifyStatus}
      consent={pro.checkConsent}
      rejectionReason={pro.rejectionReason}
      isLapsed={isLapsed}
      onCorrectDetails={() => setIsCorrecting(true)}
      // During onboarding, the plan is the next step.
      onOpenPlan={onContinue ?? (() => navigate('Subscription'))}
      onContinue={onContinue}
    />
  );
}

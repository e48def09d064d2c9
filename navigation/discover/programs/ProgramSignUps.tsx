import { useState } from 'react';
import { call } from '../../../api/call';
import { useFeedback } from '../../../components';
import { SignUpList } from '../../../components/discover/programs/SignUpList';
import type {
  Decision,
  Registration,
  RegistrationStatus,
} from '../../../data/discover/programs/records';
import type { Listing } from '../../../data/discover/records';
import { statusByDecision } from '../../../domain/discover/programs/signUp';
import { useStanding } from '../../../hooks/account/useStanding';
import { useSignUps } from '../../../hooks/discover/useSignUps';
import { useNow } from '../../../hooks/useNow';
import { useStartConversation } from '../../messages/useStartConversation';
import { useAppNavigation } from '../../useAppNavigation';
import { useOwnerActions } from '../listingActions';

/** The organizer's registration controls and sign-ups for `listing`. It scrolls by itself. */
export function ProgramSignUps({ listing }: { listing: Listing }) {
  const { navigate } = useAppNavigation();
  const { toast } = useFeedback();
  const now = useNow();
  const standing = useStanding();
  const startConversation = useStartConversation();
  const ownerActions = useOwnerActions(listing);
  const [status, setStatus] = useState<RegistrationStatus>('submitted');
  const signUps = useSignUps(listing, status);

  async function decideRegistration({ id, childName }: Registration, decision: Decision) {
    await call('decideRegistration', { registrationId: id, decision });
    toast(`${childName} is ${statusByDecision[decision]}`);
  }

  return (
    <SignUpList
      listing={listing}
      signUps={signUps}
      status={status}
      now={now}
      {...ownerActions}
      actions={{
        onDecide: decideRegistration,
        onOpenInvoice: (invoiceId) => navigate('Invoice', { invoiceId }),
        onMessage: standing === 'good' ? startConversation : undefined,
      }}
      onStatusChange={setStatus}
      onSaveTerms={(terms) => call('setRegistrationTerms', { listingId: listing.id, ...terms })}
    />
  );
}

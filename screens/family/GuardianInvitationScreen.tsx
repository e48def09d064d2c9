import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Mail from 'lucide-react-native/icons/mail';
import { Button, Facts, Outcome, Screen } from '../../components';
import type { GuardianInvitationPreview } from '../../data/family/calls';
import { closedInvitationMessages } from '../../data/family/texts';
import { listed } from '../../domain/words';

interface GuardianInvitationScreenProps {
  invitation: GuardianInvitationPreview;
  /** Undefined while signed out. */
  currentEmail?: string;
  onAccept: () => Promise<void>;
  onSignUp: (email: string) => void;
  onSignIn: (email: string) => void;
  onClose: () => void;
}

export function GuardianInvitationScreen(props: GuardianInvitationScreenProps) {
  const { invitation, currentEmail, onAccept, onSignUp, onSignIn, onClose } = props;
  if (invitation.status !== 'open') {
    return (
      <Screen title="Invitation" footer={<Button label="Done" look="outline" onPress={onClose} />}>
        <Outcome
          muted
          icon={Mail}
          title="Nothing to accept"
          message={closedInvitationMessages[invitation.status]}
        />
      </Screen>
    );
  }
  const footer = currentEmail ? (
    <Button label="Accept" onPress={onAccept} />
  ) : (
    <>
      <Button label="Create a free account" onPress={() => onSignUp(invitation.email)} />
      <Button
        label="I already have an account"
        look="outline"
        onPress={() => onSignIn(invitation.email)}
      />
    </>
  );
  return (
    <Screen title="Invitation" footer={footer}>
      <Outcome
        icon={HeartHandshake}
        title={`Be a guardian of ${listed(invitation.childNames)}`}
        message="You’ll get their calendar, team conversations, bookings and invoices, with a login of your own."
      />
      <Facts
        rows={{
          'Invited by': invitation.parentName,
          'Sent to': invitation.email,
          'You’re signed in as': currentEmail !== invitation.email && currentEmail,
        }}
      />
    </Screen>
  );
}

import { Button, Text } from '../../components';
import type { InvitationPreview } from '../../data/teams/calls';
import { invitationSummaries } from '../../domain/teams/invitations';
import { InvitationScreen } from './InvitationScreen';

interface SignedOutInvitationScreenProps {
  preview: InvitationPreview;
  onSignUp: () => void;
  onSignIn: () => void;
}

export function SignedOutInvitationScreen(props: SignedOutInvitationScreenProps) {
  const { preview, onSignUp, onSignIn } = props;
  return (
    <InvitationScreen
      preview={preview}
      footer={
        <>
          <Button label="Sign up to join" onPress={onSignUp} />
          <Button label="I already have an account" look="outline" onPress={onSignIn} />
        </>
      }
    >
      <Text color="secondary">{invitationSummaries[preview.role]}</Text>
    </InvitationScreen>
  );
}

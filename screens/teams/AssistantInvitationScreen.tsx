import type { ReactNode } from 'react';
import { Banner, Button, Text } from '../../components';
import type { InvitationPreview } from '../../data/teams/calls';
import { invitationSummaries } from '../../domain/teams/invitations';
import { InvitationScreen } from './InvitationScreen';

const separateAccountMessage =
  'Assisting needs a separate coach account, because an account’s role can’t be changed. Sign out, create one with another email address, and open this link again once its background check is clear.';

const standingMessage = `${invitationSummaries.assistant} Open this link again once you have it.`;

interface AssistantInvitationScreenProps {
  preview: InvitationPreview;
  signedInEmail: string;
  isCoach: boolean;
  /** True for a coach in good standing. */
  canAccept: boolean;
  standingBanner: ReactNode;
  onAccept: () => Promise<void>;
}

export function AssistantInvitationScreen(props: AssistantInvitationScreenProps) {
  const { preview, signedInEmail, isCoach, canAccept, standingBanner, onAccept } = props;
  return (
    <InvitationScreen
      preview={preview}
      signedInEmail={signedInEmail}
      footer={<Button label="Join as an assistant" disabled={!canAccept} onPress={onAccept} />}
    >
      <Text color="secondary">You’ll manage the schedule, attendance and announcements.</Text>
      {!canAccept && <Banner message={isCoach ? standingMessage : separateAccountMessage} />}
      {isCoach && standingBanner}
    </InvitationScreen>
  );
}

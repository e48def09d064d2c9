import type { ReactNode } from 'react';
import { Banner, Button, Text } from '../../components';
import type { InvitationPreview } from '../../data/teams/calls';
import { invitationSummaries } from '../../domain/teams/invitations';
import { InvitationScreen } from './InvitationScreen';

interface AssistantInvitationScreenProps {
  preview: InvitationPreview;
  signedInEmail: string;
  /** True for a coach in good standing. */
  canAccept: boolean;
  standingBanner: ReactNode;
  onAccept: () => Promise<void>;
}

export function AssistantInvitationScreen(props: AssistantInvitationScreenProps) {
  const { preview, signedInEmail, canAccept, standingBanner, onAccept } = props;
  return (
    <InvitationScreen
      preview={preview}
      signedInEmail={signedInEmail}
      footer={<Button label="Join as an assistant" disabled={!canAccept} onPress={onAccept} />}
    >
      <Text color="secondary">You’ll manage the schedule, attendance and announcements.</Text>
      {!canAccept && (
        <Banner
          message={`${invitationSummaries.assistant} Open this link again once you have it.`}
        />
      )}
      {standingBanner}
    </InvitationScreen>
  );
}

import type { ReactNode } from 'react';
import { Banner, EmailField, Screen, SubmitButton, useForm } from '../../components';
import { inviteFields } from '../../data/teams/forms';
import type { InvitedRole } from '../../data/teams/records';
import { invitationDays } from '../../domain/teams/invitations';

const linkTerms = `Each address gets a link that works once, for ${invitationDays} days.`;

const textByRole: Record<InvitedRole, { title: string; explanation: string }> = {
  family: {
    title: 'Invite families',
    explanation: `${linkTerms} The parent picks or adds their child, and you’re told when they join.`,
  },
  assistant: {
    title: 'Invite an assistant',
    explanation: `${linkTerms} An assistant needs a coach account with their own clear background check.`,
  },
};

interface InviteScreenProps {
  role: InvitedRole;
  subtitle?: string;
  standingBanner: ReactNode;
  onSend: (emails: string[]) => Promise<void>;
}

export function InviteScreen({ role, subtitle, standingBanner, onSend }: InviteScreenProps) {
  const form = useForm(inviteFields, { emails: '' }, ({ emails }) => onSend(emails));
  const { title, explanation } = textByRole[role];
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={<SubmitButton form={form} label="Send invitations" />}
    >
      {standingBanner}
      <EmailField
        form={form}
        name="emails"
        label="Email addresses"
        hint="Type or paste several, with commas, spaces or new lines between them."
        autoComplete="off"
        multiline
      />
      <Banner message={explanation} />
    </Screen>
  );
}

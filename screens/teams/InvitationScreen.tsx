import type { ReactNode } from 'react';
import { Facts, Screen } from '../../components';
import { TeamBanner } from '../../components/teams/TeamBanner';
import type { InvitationPreview } from '../../data/teams/calls';
import { formatPlayerName } from '../../domain/teams/roster';
import { listed } from '../../domain/words';

interface InvitationScreenProps {
  preview: InvitationPreview;
  /** Undefined while signed out. */
  signedInEmail?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout that every state of an open invitation shares. */
export function InvitationScreen(props: InvitationScreenProps) {
  const { preview, signedInEmail, footer, children } = props;
  const purpose = preview.role === 'assistant' ? 'be an assistant coach' : 'join the team';
  return (
    <Screen title="Invitation" footer={footer}>
      <TeamBanner
        team={{ name: preview.teamName, season: preview.season, sport: preview.sport }}
        details={[`${preview.coachName} has invited you to ${purpose}.`]}
      />
      <Facts
        rows={{
          For: listed(preview.players.map(formatPlayerName)),
          'Sent to': preview.email,
          'You’re signed in as': signedInEmail !== preview.email && signedInEmail,
        }}
      />
      {children}
    </Screen>
  );
}

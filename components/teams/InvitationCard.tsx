import type { Invitation } from '../../data/teams/records';
import { getInvitationStatus } from '../../domain/teams/invitations';
import { dayIn } from '../../domain/time';
import { formatDay, localZone } from '../../domain/timeLabels';
import { listed } from '../../domain/words';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../layout';
import { ListRow } from '../ListRow';

export interface InvitationActions {
  onResend: (invitation: Invitation) => Promise<void>;
  onRevoke: (invitation: Invitation) => Promise<void>;
}

interface InvitationCardProps {
  invitation: Invitation;
  playerNames?: string[];
  now: Date;
  actions: InvitationActions;
}

export function InvitationCard(props: InvitationCardProps) {
  const { invitation, playerNames = [], now, actions } = props;
  const isExpired = getInvitationStatus(invitation, now) === 'expired';
  const expiryDate = formatDay(dayIn(invitation.expiresAt, localZone()), 'date');
  return (
    <Card>
      <ListRow
        frame="bare"
        title={invitation.email}
        detail={[
          playerNames.length > 0 && `For ${listed(playerNames)}`,
          isExpired ? `Link ran out on ${expiryDate}` : `Link works until ${expiryDate}`,
        ]}
        trailing={
          isExpired ? (
            <Badge label="Expired" tone="problem" />
          ) : (
            <Badge label="Sent" tone="waiting" />
          )
        }
      />
      <Row>
        <Button
          label="Resend"
          name={`Resend to ${invitation.email}`}
          look="tinted"
          small
          grow
          onPress={() => actions.onResend(invitation)}
        />
        <Button
          label="Revoke"
          name={`Revoke for ${invitation.email}`}
          look="outline"
          small
          grow
          onPress={() => actions.onRevoke(invitation)}
        />
      </Row>
    </Card>
  );
}

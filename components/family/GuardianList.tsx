import Mail from 'lucide-react-native/icons/mail';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { Child, GuardianInvitation } from '../../data/family/records';
import type { Loadable } from '../../data/loadable';
import { canAddGuardian } from '../../domain/family/guardians';
import { dayIn } from '../../domain/time';
import { formatDay, localZone } from '../../domain/timeLabels';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { LoadStatus } from '../Loaded';
import { Section } from '../Section';

interface GuardianListProps {
  child: Child;
  viewerId: string;
  /** Loaded only for the owning parent. */
  invitations: Loadable<GuardianInvitation[]>;
  now: Date;
  onInvite: () => void;
  onRemove: (guardianId: string) => Promise<void>;
  onRevoke: (invitation: GuardianInvitation) => Promise<void>;
}

export function GuardianList(props: GuardianListProps) {
  const { child, viewerId, invitations, now, onInvite, onRemove, onRevoke } = props;
  const canManage = child.parentId === viewerId;
  return (
    <Section title="Guardians">
      {child.guardianIds.map((id) => {
        const name = child.guardianNames[id] ?? '';
        const isParent = id === child.parentId;
        return (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={id === viewerId ? `${name} (you)` : name}
            detail={isParent ? 'Manages the login and guardians' : 'Guardian'}
            trailing={
              canManage &&
              !isParent && (
                <Button
                  small
                  look="link"
                  label="Remove"
                  name={`Remove ${name}`}
                  onPress={() => onRemove(id)}
                />
              )
            }
          />
        );
      })}
      {invitations.data?.map((invitation) => (
        <ListRow
          key={invitation.id}
          leading={<IconTile icon={Mail} />}
          title={
            invitation.expiresAt <= now
              ? 'Invitation expired'
              : `Invited until ${formatDay(dayIn(invitation.expiresAt, localZone()), 'date')}`
          }
          detail={invitation.email}
          trailing={
            <Button
              small
              look="link"
              label="Cancel"
              name={`Cancel the invitation to ${invitation.email}`}
              onPress={() => onRevoke(invitation)}
            />
          }
        />
      ))}
      {invitations.error !== null && <LoadStatus state={invitations} />}
      {canManage && canAddGuardian(child) && (
        <Button label="Invite a guardian" icon={UserPlus} look="tinted" onPress={onInvite} />
      )}
    </Section>
  );
}

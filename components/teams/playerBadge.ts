import type { Invitation, RosterEntry } from '../../data/teams/records';
import { getInvitationStatus } from '../../domain/teams/invitations';
import type { BadgeProps } from '../Badge';

/** `invitations` is undefined for viewers who cannot read them, and while they load. */
export function getPlayerBadge(
  player: RosterEntry,
  invitations: readonly Invitation[] | undefined,
  now: Date,
): BadgeProps {
  if (player.status === 'active') return { label: 'Active', tone: 'finished' };
  if (!invitations) return { label: 'Not joined', tone: 'waiting' };
  const statuses = invitations
    .filter(({ playerIds }) => playerIds.includes(player.id))
    .map((invitation) => getInvitationStatus(invitation, now));
  if (statuses.includes('sent')) return { label: 'Invited', tone: 'waiting' };
  if (statuses.includes('expired')) return { label: 'Expired', tone: 'problem' };
  return { label: 'Not invited', tone: 'waiting' };
}

/** Read and write access to conversations. firestore.rules enforces it; screens explain it. */
import type { User } from '../../data/account/records';
import {
  messagingPermissions,
  type Conversation,
  type MessagingPermission,
} from '../../data/messages/records';
import { standingExplanations, type Standing } from '../account/standing';

export type Viewer = Pick<User, 'id' | 'child'>;

/** Returns a child's enabled messaging permissions, or null for an adult, who needs none. */
export function getGrantedPermissions({ child }: Viewer): MessagingPermission[] | null {
  if (!child) return null;
  return messagingPermissions.filter((permission) => child.permissions[permission]);
}

export function canUseMessages(viewer: Viewer): boolean {
  const permissions = getGrantedPermissions(viewer);
  return permissions === null || permissions.length > 0;
}

/** Whether `viewer` may open a conversation whose required permission is `permission`. */
export function hasPermission({ child }: Viewer, permission: MessagingPermission | null): boolean {
  if (!child) return true;
  return permission !== null && child.permissions[permission];
}

/** True for a user-created group, whose members can rename it, add to it and leave it. */
export const isCustomGroup = ({ kind, refId }: Conversation): boolean =>
  kind === 'group' && refId === null;

/** True for a child's direct conversation with a teammate or a staff member. */
export const isChildConversation = ({ kind, permission }: Conversation): boolean =>
  kind === 'direct' && permission !== null;

export const isAnnouncer = ({ kind, members }: Conversation, userId: string): boolean =>
  kind === 'announcement' && members[userId]?.role === 'pro';

export interface SendRestriction {
  reason: 'ended' | 'blocked' | 'read-only' | Exclude<Standing, 'good'>;
  explanation: string;
}

const closedExplanations = {
  ended: 'This conversation is closed. You can still read it.',
  blocked: 'Messages can’t be sent in this conversation.',
};

/** Returns why `userId` cannot send in the conversation, or null if they can. */
export function getSendRestriction(
  { kind, permission, closedReason, members }: Conversation,
  userId: string,
  standing: Standing | null,
): SendRestriction | null {
  const role = members[userId]?.role;
  if (closedReason) return { reason: closedReason, explanation: closedExplanations[closedReason] };
  if (role === 'pro') {
    if (!standing || standing === 'good') return null;
    return { reason: standing, explanation: standingExplanations[standing] };
  }
  if (kind === 'announcement') {
    return { reason: 'read-only', explanation: 'Only coaches post announcements.' };
  }
  if (permission === 'msgTeammates' && role !== 'child') {
    const explanation = 'Only the teammates write here. You can read everything they send.';
    return { reason: 'read-only', explanation };
  }
  return null;
}

/** A block hides messages only in groups. It closes a direct conversation and spares announcements. */
export function isSenderHidden(
  { kind }: Conversation,
  senderId: string | null,
  blockedIds: readonly string[],
): boolean {
  return kind === 'group' && senderId !== null && blockedIds.includes(senderId);
}

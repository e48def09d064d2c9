/** Sending and revoking guardian invitations. A link's token is stored only as its digest. */
import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { adultRoles } from '../../data/account/records';
import type { Child } from '../../data/family/records';
import { linkTo } from '../../data/links';
import { available, Refusal } from '../../data/refusal';
import { guardianInvitationDays } from '../../domain/family/guardians';
import { dayMs, later } from '../../domain/time';
import { listed } from '../../domain/words';
import type { Mail } from '../core/context';
import { digest } from '../core/digest';
import { handler } from '../core/handler';
import { buildMail } from '../core/mail';
import { collection, db, notFound, read, readAll, ref } from '../core/store';
import { readChildAsParent, requireGuardianCapacity } from './guardianship';

function buildInvitationMail(
  to: string,
  parentName: string,
  children: Child[],
  token: string,
): Mail {
  const childNames = listed(children.map(({ firstName }) => firstName));
  return buildMail({
    to,
    subject: 'You’re invited to be a guardian on Pinnie',
    paragraphs: [
      `${parentName} invited you to be a guardian of ${childNames} on Pinnie. You’ll get their calendar, team conversations, bookings and invoices, with a free login of your own.`,
      `This link is only for you. It works once, for ${guardianInvitationDays} days:`,
      linkTo('GuardianInvitation', token),
    ],
  });
}

export const inviteGuardian = handler(
  'inviteGuardian',
  { roles: adultRoles, limit: { perHour: 20 } },
  async (context, { token, email, childIds }) => {
    const { caller, signIn, now, services } = context;
    const mailer = available(services.mailer, 'Inviting a guardian');
    const children = await Promise.all(childIds.map((id) => readChildAsParent(context, id)));
    if (email === signIn.email) {
      const message = 'That’s your own address. Enter the other guardian’s.';
      throw new Refusal('invalid-input', message, 'email');
    }

    const invitationRef = ref('guardianInvitations', digest(token));
    const isNewRequest = await db.runTransaction(async (tx) => {
      const existing = await read(invitationRef, tx);
      if (existing?.email === email && isDeepStrictEqual(existing.childIds, childIds)) return false;
      if (existing) {
        const message = 'This invitation was already sent. Go back to cancel it or send another.';
        throw new Refusal('already-sent', message);
      }
      children.forEach(requireGuardianCapacity);
      tx.create(invitationRef, {
        id: invitationRef.id,
        parentId: caller.id,
        email,
        childIds,
        acceptedBy: null,
        expiresAt: later(now, guardianInvitationDays * dayMs),
      });
      return true;
    });
    if (!isNewRequest) return;

    try {
      await mailer.send(buildInvitationMail(email, caller.name, children, token));
    } catch (error) {
      // Roll back, or a retry with the same `token` would send nothing.
      await invitationRef.delete();
      throw error;
    }
  },
);

export const revokeGuardianInvitation = handler(
  'revokeGuardianInvitation',
  { roles: adultRoles },
  async ({ caller }, { invitationId }) => {
    const invitationRef = ref('guardianInvitations', invitationId);
    const invitation = await read(invitationRef);
    if (invitation && invitation.parentId !== caller.id) throw notFound('invitation');
    await invitationRef.delete();
  },
);

/**
 * Removes `childId` from the invitations sent to `emails`, or from all of them if `emails` is
 * omitted. An invitation with no other child is deleted.
 */
export async function removeChildFromInvitations(
  childId: string,
  emails?: string[],
): Promise<void> {
  const query = collection('guardianInvitations').where('childIds', 'array-contains', childId);
  for (const invitation of await readAll(query)) {
    if (emails && !emails.includes(invitation.email)) continue;
    const invitationRef = ref('guardianInvitations', invitation.id);
    if (invitation.childIds.length === 1) await invitationRef.delete();
    else await invitationRef.update({ childIds: FieldValue.arrayRemove(childId) });
  }
}

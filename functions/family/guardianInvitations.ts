/** Sending and revoking guardian invitations. A link's token is stored only as its digest. */
import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { adultRoles } from '../../data/account/records';
import type { Child } from '../../data/family/records';
import { linkTo, pathTo } from '../../data/links';
import { available, Refusal } from '../../data/refusal';
import { guardianInvitationDays } from '../../domain/family/guardians';
import { dayMs, later } from '../../domain/time';
import { listed } from '../../domain/words';
import type { Mail } from '../core/context';
import { digest } from '../core/digest';
import { handler } from '../core/handler';
import { buildMail } from '../core/mail';
import { notify } from '../core/notify';
import { collection, db, notFound, read, readAll, ref } from '../core/store';
import { defineStep, disableDeferral, stageTask } from '../core/tasks';
import { waitForAll } from '../core/waitForAll';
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

/**
 * Runs only if `inviteGuardian` is interrupted before it deletes the task. A task must not hold the
 * token, so the step cannot send the mail, and notifies the parent instead.
 */
const notifyUnsentStep = defineStep(
  'notifyUnsentGuardianInvitation',
  async (context, invitationId: string) => {
    const invitation = await read(ref('guardianInvitations', invitationId));
    const childId = invitation?.childIds[0];
    if (!childId || invitation.acceptedBy) return;
    await notify(context, [invitation.parentId], {
      key: `guardian-invitation-unsent/${invitationId}`,
      topic: 'account',
      title: 'Your invitation may not have been sent',
      body: 'If the other guardian has no email from Pinnie, invite them again.',
      path: pathTo('Child', childId),
      aboutIds: [childId],
    });
  },
);

export const inviteGuardian = handler(
  'inviteGuardian',
  { roles: adultRoles, limit: { perHour: 20 } },
  async (context, { token, email, childIds }) => {
    const { caller, signIn, now, services } = context;
    const mailer = available(services.mailer, 'Inviting a guardian');
    if (email === signIn.email) {
      const message = 'That’s your own address. Enter the other guardian’s.';
      throw new Refusal('invalid-input', message, 'email');
    }

    const invitationRef = ref('guardianInvitations', digest(token));
    const pendingSend = await db.runTransaction(async (tx) => {
      const [existing, ...children] = await waitForAll([
        read(invitationRef, tx),
        ...childIds.map((id) => readChildAsParent(context, id, tx)),
      ]);
      if (existing?.email === email && isDeepStrictEqual(existing.childIds, childIds)) return null;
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
      return {
        mail: buildInvitationMail(email, caller.name, children, token),
        task: stageTask(disableDeferral(context), tx, [notifyUnsentStep(invitationRef.id)]),
      };
    });
    if (!pendingSend?.task) return;

    const taskRef = ref('tasks', pendingSend.task.id);
    try {
      await mailer.send(pendingSend.mail);
    } catch (error) {
      // Roll back, or a retry with the same `token` would send nothing.
      await db.batch().delete(invitationRef).delete(taskRef).commit();
      throw error;
    }
    await taskRef.delete();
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
  tx: Transaction,
  childId: string,
  emails?: string[],
): Promise<void> {
  const query = collection('guardianInvitations').where('childIds', 'array-contains', childId);
  for (const invitation of await readAll(query, tx)) {
    if (emails && !emails.includes(invitation.email)) continue;
    const invitationRef = ref('guardianInvitations', invitation.id);
    if (invitation.childIds.length === 1) tx.delete(invitationRef);
    else tx.update(invitationRef, { childIds: FieldValue.arrayRemove(childId) });
  }
}

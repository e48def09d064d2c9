/** Previewing and accepting a guardian invitation. Whoever holds the link can accept it, once. */
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { adultRoles } from '../../data/account/records';
import type { GuardianInvitationPreview } from '../../data/family/calls';
import type { Child } from '../../data/family/records';
import { closedInvitationMessages } from '../../data/family/texts';
import { pathTo } from '../../data/links';
import { Refusal } from '../../data/refusal';
import { includeGuardian } from '../../domain/family/guardians';
import type { CallContext, RequestContext } from '../core/context';
import { digest } from '../core/digest';
import { handler, openHandler } from '../core/handler';
import { notify } from '../core/notify';
import { read, readByIds, ref } from '../core/store';
import { defineStep, disableDeferral, runTransactionWithResult } from '../core/tasks';
import { requireGuardianCapacity } from './guardianship';
import { propagateGuardiansStep } from './propagateGuardians';

interface InvitationState {
  preview: GuardianInvitationPreview;
  /** The children that it grants. Set only when the status is `open` or `accepted`. */
  children?: Child[];
}

async function readInvitationState(
  { signIn, now }: RequestContext,
  token: string,
  tx?: Transaction,
): Promise<InvitationState> {
  const invitation = await read(ref('guardianInvitations', digest(token)), tx);
  if (!invitation) return { preview: { status: 'withdrawn' } };

  const { parentId, childIds, email, acceptedBy, expiresAt } = invitation;
  const [parent, invitedChildren] = await Promise.all([
    read(ref('users', parentId), tx),
    readByIds('children', childIds, tx),
  ]);

  if (acceptedBy) {
    const children = invitedChildren.filter(({ guardianIds }) => guardianIds.includes(acceptedBy));
    if (acceptedBy !== signIn?.uid || children.length === 0) return { preview: { status: 'used' } };
    return { preview: { status: 'accepted' }, children };
  }

  const children = invitedChildren.filter((child) => child.parentId === parentId);
  if (!parent || parent.deletedAt || parent.suspendedAt || children.length === 0) {
    return { preview: { status: 'withdrawn' } };
  }
  if (expiresAt <= now) return { preview: { status: 'expired' } };
  if (parentId === signIn?.uid) return { preview: { status: 'own' } };
  const childNames = children.map(({ firstName }) => firstName);
  return { preview: { status: 'open', parentName: parent.name, childNames, email }, children };
}

/** Needs no sign-in: the invitee may have no account yet, and `token` cannot be guessed. */
export const previewGuardianInvitation = openHandler(
  'previewGuardianInvitation',
  async (context, { token }) => (await readInvitationState(context, token)).preview,
);

/** Makes the caller a guardian, unless they have already accepted. Returns the granted children. */
async function stageAcceptance(
  context: CallContext,
  tx: Transaction,
  token: string,
): Promise<Child[]> {
  const { caller, signIn } = context;
  const { preview, children = [] } = await readInvitationState(context, token, tx);
  if (preview.status === 'accepted') return children;
  if (preview.status !== 'open') {
    throw new Refusal(`invitation-${preview.status}`, closedInvitationMessages[preview.status]);
  }
  for (const child of children) {
    if (child.guardianIds.includes(caller.id)) continue;
    requireGuardianCapacity(child);
    tx.update(ref('children', child.id), includeGuardian(child, caller.id, caller.name));
  }
  tx.update(ref('guardianInvitations', digest(token)), { acceptedBy: caller.id, email: '' });
  tx.update(ref('users', caller.id), {
    knownEmails: FieldValue.arrayUnion(preview.email, signIn.email),
  });
  return children;
}

interface Acceptance {
  invitationId: string;
  guardianId: string;
  childId: string;
}

const notifyParentStep = defineStep(
  'notifyGuardianJoined',
  async (context, { invitationId, guardianId, childId }: Acceptance) => {
    const [guardian, child] = await Promise.all([
      read(ref('users', guardianId)),
      read(ref('children', childId)),
    ]);
    if (!guardian || guardian.deletedAt || !child) return;
    await notify(context, [child.parentId], {
      key: `guardian-joined/${invitationId}/${childId}`,
      topic: 'account',
      title: `${guardian.name} is now ${child.firstName}’s guardian`,
      body: `You can change this on ${child.firstName}’s page.`,
      path: pathTo('Child', childId),
      aboutIds: [guardianId, childId],
    });
  },
);

export const acceptGuardianInvitation = handler(
  'acceptGuardianInvitation',
  { roles: adultRoles, limit: { perHour: 30 } },
  (context, { token }) => {
    const acceptance = { invitationId: digest(token), guardianId: context.caller.id };
    return runTransactionWithResult(disableDeferral(context), async (tx) => {
      const childIds = (await stageAcceptance(context, tx, token)).map(({ id }) => id);
      const steps = childIds.flatMap((childId) => [
        notifyParentStep({ ...acceptance, childId }),
        propagateGuardiansStep(childId),
      ]);
      return { result: { childIds }, steps };
    });
  },
);

import { isDeepStrictEqual } from 'node:util';
import { proRoles } from '../../data/account/records';
import {
  getClientId,
  payMethodLabels,
  type Invoice,
  type PayMethod,
} from '../../data/money/records';
import { available, Refusal } from '../../data/refusal';
import { getBillablePlayers } from '../../domain/money/family';
import { getOfferedMethods } from '../../domain/money/methods';
import { requireGoodStanding } from '../account/standing';
import type { CallContext } from '../core/context';
import { digest } from '../core/digest';
import { handler } from '../core/handler';
import { collection, notFound, read, readAll, ref } from '../core/store';
import { requireCoach, requireRunning } from '../teams/access';
import { issueInvoices } from './issue';

const editableFields = ['payerId', 'childIds', 'items', 'dueDate', 'methods'] as const;

async function requireIssuer(context: CallContext, methods: PayMethod[]): Promise<void> {
  const { paymentMethods } = await requireGoodStanding(context);
  const offeredMethods = getOfferedMethods(paymentMethods);
  const missingMethod = methods.find((method) => !offeredMethods.includes(method));
  if (missingMethod) {
    const message = `Add ${payMethodLabels[missingMethod]} to your payment methods first.`;
    throw new Refusal('method-not-offered', message, 'methods');
  }
  if (methods.includes('card')) available(context.services.cards, 'Paying by card');
}

/** A form that was edited after a lost reply reuses its id; succeeding would drop the edits. */
function requireSameTerms(stored: Invoice, requested: Invoice): void {
  if (editableFields.every((field) => isDeepStrictEqual(stored[field], requested[field]))) return;
  const message = 'This was sent before your last edits. Void it in Finances to start again.';
  throw new Refusal('already-sent', message);
}

export const createInvoice = handler(
  'createInvoice',
  { roles: proRoles, limit: { perHour: 300 } },
  async (context, { invoiceId, payerId, childIds: selectedChildIds, ...terms }) => {
    const issuerId = context.caller.id;
    const [client] = await Promise.all([
      read(ref('clients', getClientId(issuerId, payerId))),
      requireIssuer(context, terms.methods),
    ]);
    if (terms.teamId) requireRunning(await requireCoach(context, terms.teamId));
    if (client?.proId !== issuerId) {
      const message = 'You can only invoice a family that has booked, registered or joined a team.';
      throw new Refusal('not-a-client', message, 'payerId');
    }
    const childIds = selectedChildIds ?? client.childIds;
    if (!childIds.every((childId) => client.childIds.includes(childId))) throw notFound('child');
    const recipient = { invoiceId, payerId, childIds };
    await issueInvoices(context, { ...terms, issuerId }, [recipient], {
      checkDuplicate: requireSameTerms,
    });
  },
);

export const billRoster = handler(
  'billRoster',
  { roles: ['coach'], limit: { perHour: 30 } },
  async (context, { billingId, childIds: selectedChildIds, ...terms }) => {
    await requireIssuer(context, terms.methods);
    const { id: teamId, coachId } = requireRunning(await requireCoach(context, terms.teamId));
    const roster = await readAll(collection('rosters').where('teamId', '==', teamId));
    const recipients = getBillablePlayers(roster, coachId)
      .filter(({ childId }) => selectedChildIds?.includes(childId) ?? true)
      .map(({ childId, parentId }) => ({
        invoiceId: digest(`${teamId}/${billingId}/${childId}`).slice(0, 24),
        payerId: parentId,
        childIds: [childId],
      }));
    if (recipients.length === 0) {
      throw new Refusal('nobody-to-bill', 'Nobody on the roster can be billed yet.');
    }
    await issueInvoices(context, { ...terms, issuerId: coachId }, recipients, {
      checkDuplicate: requireSameTerms,
    });
    return { invoiceCount: recipients.length };
  },
);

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
import { collection, notFound, read, readAll, readByIds, ref } from '../core/store';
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
const buildAlreadySentRefusal = () =>
  new Refusal(
    'already-sent',
    'This was sent before your last edits. Void it in Finances to start again.',
  );

function requireSameTerms(stored: Invoice, requested: Invoice): void {
  if (editableFields.every((field) => isDeepStrictEqual(stored[field], requested[field]))) return;
  throw buildAlreadySentRefusal();
}

async function requireNotIssued(invoiceIds: string[]): Promise<void> {
  const issued = await readByIds('invoices', invoiceIds);
  if (issued.length > 0) throw buildAlreadySentRefusal();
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
    const players = getBillablePlayers(roster, coachId);
    const isSelected = (childId: string) => selectedChildIds?.includes(childId) ?? true;
    const getInvoiceId = (childId: string) =>
      digest(`${teamId}/${billingId}/${childId}`).slice(0, 24);
    const unselectedPlayers = players.filter(({ childId }) => !isSelected(childId));
    await requireNotIssued(unselectedPlayers.map(({ childId }) => getInvoiceId(childId)));

    const recipients = players
      .filter(({ childId }) => isSelected(childId))
      .map(({ childId, parentId }) => ({
        invoiceId: getInvoiceId(childId),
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

import { isDeepStrictEqual } from 'node:util';
import { proRoles } from '../../data/account/records';
import { getClientId, payMethodLabels, type PayMethod } from '../../data/money/records';
import { available, Refusal } from '../../data/refusal';
import { chunked } from '../../domain/lists';
import { getBillablePlayers } from '../../domain/money/family';
import { getOfferedMethods } from '../../domain/money/methods';
import { requireGoodStanding } from '../account/standing';
import type { CallContext } from '../core/context';
import { digest } from '../core/digest';
import { handler } from '../core/handler';
import { collection, notFound, read, readAll, readByIds, ref } from '../core/store';
import { requireCoach, requireRunning } from '../teams/access';
import { issueInvoice, type InvoiceOrder } from './issue';

const issuedAtOnce = 25;

async function requireIssuer(context: CallContext, methods: PayMethod[]): Promise<void> {
  const offered = getOfferedMethods((await requireGoodStanding(context)).paymentMethods);
  const missing = methods.find((method) => !offered.includes(method));
  if (missing) {
    const sentence = `Add ${payMethodLabels[missing]} to your payment methods first.`;
    throw new Refusal('method-not-offered', sentence, 'methods');
  }
  if (methods.includes('card')) available(context.services.cards, 'Paying by card');
}

/** A form that was edited after its reply was lost must not seem to have sent the edits. */
async function issueAll(context: CallContext, orders: InvoiceOrder[]): Promise<void> {
  const byId = new Map(orders.map((order) => [order.invoiceId, order]));
  const termsOf = (bill?: Pick<InvoiceOrder, 'payerId' | 'items' | 'dueDate'>) => [
    bill?.payerId,
    bill?.items,
    bill?.dueDate,
  ];
  for (const sent of await readByIds('invoices', [...byId.keys()])) {
    if (sent.issuerId !== context.caller.id) throw notFound('invoice');
    if (!isDeepStrictEqual(termsOf(sent), termsOf(byId.get(sent.id)))) {
      const sentence = 'This was sent before your last edits. Void it in Finances to start again.';
      throw new Refusal('already-sent', sentence);
    }
  }
  for (const some of chunked(orders, issuedAtOnce)) {
    await Promise.all(some.map((order) => issueInvoice(context, order)));
  }
}

export const createInvoice = handler(
  'createInvoice',
  { roles: proRoles, limit: { perHour: 300 } },
  async (context, order) => {
    const issuerId = context.caller.id;
    const [client] = await Promise.all([
      read(ref('clients', getClientId(issuerId, order.payerId))),
      requireIssuer(context, order.methods),
    ]);
    if (order.teamId) await requireCoach(context, order.teamId);
    if (client?.proId !== issuerId) {
      const sentence =
        'You can only invoice a family that has booked, registered or joined a team.';
      throw new Refusal('not-a-client', sentence, 'payerId');
    }
    const { childIds = client.childIds } = order;
    if (!childIds.every((childId) => client.childIds.includes(childId))) throw notFound('child');
    await issueAll(context, [{ ...order, issuerId, childIds }]);
  },
);

export const billRoster = handler(
  'billRoster',
  { roles: ['coach'], limit: { perHour: 30 } },
  async (context, { billingId, childIds, ...terms }) => {
    await requireIssuer(context, terms.methods);
    const { id: teamId, coachId } = requireRunning(await requireCoach(context, terms.teamId));
    const roster = await readAll(collection('rosters').where('teamId', '==', teamId));
    const orders = getBillablePlayers(roster, coachId)
      .filter(({ childId }) => childIds?.includes(childId) ?? true)
      .map(({ childId, parentId }) => ({
        ...terms,
        invoiceId: digest(`${teamId}/${billingId}/${childId}`).slice(0, 24),
        issuerId: coachId,
        payerId: parentId,
        childIds: [childId],
      }));
    if (orders.length === 0) {
      throw new Refusal('nobody-to-bill', 'Nobody on the roster can be billed yet.');
    }
    await issueAll(context, orders);
    return { billed: orders.length };
  },
);

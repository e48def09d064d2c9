import type { Query } from 'firebase-admin/firestore';
import { standingOf } from '../../domain/account/standing';
import { forceWithdraw } from '../../domain/money/transitions';
import type { Lifecycle } from '../core/lifecycle';
import { collection, pagesOf, readAll, ref } from '../core/store';
import {
  eraseAdultFromInvoice,
  eraseChildFromInvoice,
  refreshClient,
  refreshFamily,
  refreshTerms,
} from './denormalizedFields';
import { transitionInvoice } from './transitionInvoice';

const invoices = () => collection('invoices');
const clients = () => collection('clients');

const naming = <Stored>(records: Query<Stored>, childId: string) =>
  records.where('childIds', 'array-contains', childId);

async function forEach<Stored>(query: Query<Stored>, act: (record: Stored) => Promise<unknown>) {
  for await (const page of pagesOf(query, 50)) await Promise.all(page.map(act));
}

const copiedNames = [
  ['invoices', 'issuer'],
  ['invoices', 'payer'],
  ['clients', 'pro'],
  ['clients', 'parent'],
] as const;

export const moneyLifecycle: Lifecycle = {
  async userChanged(_, { id, name }) {
    for (const [path, side] of copiedNames) {
      await forEach(
        collection(path).where(`${side}Id`, '==', id).where(`${side}Name`, '!=', name),
        (stale) => ref(path, stale.id).update(`${side}Name`, name),
      );
    }
  },

  async proChanged(context, pro) {
    const barred = standingOf(pro, context.now) === 'barred';
    await forEach(
      invoices().where('issuerId', '==', pro.id).where('status', 'in', ['open', 'payer_reported']),
      (invoice) =>
        barred ? transitionInvoice(context, invoice, forceWithdraw) : refreshTerms(invoice, pro),
    );
  },

  async childChanged(_, child) {
    await forEach(naming(invoices(), child.id), refreshFamily);
    await forEach(naming(clients(), child.id), ({ id }) => refreshClient(id));
  },

  async eraseChild(_, child) {
    await forEach(naming(invoices(), child.id), ({ id }) => eraseChildFromInvoice(id, child));
    await forEach(naming(clients(), child.id), ({ id }) => refreshClient(id));
  },

  async eraseUser(context, user) {
    const concerned = [
      invoices().where('issuerId', '==', user.id),
      invoices().where('payerId', '==', user.id),
      invoices().where('guardianIds', 'array-contains', user.id),
    ];
    for (const query of concerned)
      await forEach(query, ({ id }) => eraseAdultFromInvoice(context, id, user));
    for (const side of ['proId', 'parentId']) {
      await forEach(clients().where(side, '==', user.id), ({ id }) => ref('clients', id).delete());
    }
  },

  async exportChild(child) {
    const all = await readAll(naming(invoices(), child.id));
    return { invoices: all.filter(({ guardianIds }) => guardianIds.includes(child.parentId)) };
  },

  async exportUser(user) {
    const pro = (await ref('proProfiles', user.id).get()).data();
    const invoicesReceived = await readAll(
      invoices().where('guardianIds', 'array-contains', user.id),
    );
    // A rejected pro has lost access to families' data, and an export must not give it back.
    if (!pro || pro.verifyStatus === 'rejected') return { invoicesReceived };
    return {
      invoicesReceived,
      invoicesIssued: await readAll(invoices().where('issuerId', '==', user.id)),
    };
  },
};

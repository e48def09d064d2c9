import type { Query } from 'firebase-admin/firestore';
import { getTallyPath } from '../../data/money/records';
import { standingOf } from '../../domain/account/standing';
import { forceCancelInvoice } from '../../domain/money/transitions';
import type { Lifecycle } from '../core/lifecycle';
import { collection, deleteByQuery, pagesOf, readAll, ref } from '../core/store';
import { refreshClient, syncClientWithChild } from './clients';
import {
  eraseAdultFromInvoice,
  eraseChildFromInvoice,
  refreshFamilies,
  refreshTerms,
} from './denormalizedFields';
import { transitionInvoice } from './transitionInvoice';

const pageSize = 50;

const filterByChild = <Stored>(records: Query<Stored>, childId: string) =>
  records.where('childIds', 'array-contains', childId);

async function forEachRecord<Stored>(
  query: Query<Stored>,
  callback: (record: Stored) => Promise<unknown>,
) {
  for await (const page of pagesOf(query, pageSize)) await Promise.all(page.map(callback));
}

const nameFields = [
  ['invoices', 'issuer'],
  ['invoices', 'payer'],
  ['clients', 'pro'],
  ['clients', 'parent'],
] as const;

export const moneyLifecycle: Lifecycle = {
  async userChanged(_, { id, name }) {
    for (const [path, side] of nameFields) {
      await forEachRecord(
        collection(path).where(`${side}Id`, '==', id).where(`${side}Name`, '!=', name),
        (stale) => ref(path, stale.id).update(`${side}Name`, name),
      );
    }
  },

  async proChanged(context, pro) {
    const barred = standingOf(pro, context.now) === 'barred';
    await forEachRecord(
      collection('invoices')
        .where('issuerId', '==', pro.id)
        .where('status', 'in', ['open', 'payer_reported']),
      (invoice) =>
        barred
          ? transitionInvoice(context, invoice, forceCancelInvoice)
          : refreshTerms(invoice, pro),
    );
  },

  async childChanged(context, child) {
    const invoices = filterByChild(collection('invoices'), child.id);
    for await (const page of pagesOf(invoices, pageSize)) await refreshFamilies(page);
    await forEachRecord(filterByChild(collection('clients'), child.id), (client) =>
      syncClientWithChild(context, client, child),
    );
  },

  async eraseChild(_, child) {
    await forEachRecord(filterByChild(collection('invoices'), child.id), ({ id }) =>
      eraseChildFromInvoice(id, child),
    );
    await forEachRecord(filterByChild(collection('clients'), child.id), ({ id }) =>
      refreshClient(id),
    );
  },

  async eraseUser(context, user) {
    const queries = [
      collection('invoices').where('issuerId', '==', user.id),
      collection('invoices').where('payerId', '==', user.id),
      collection('invoices').where('guardianIds', 'array-contains', user.id),
    ];
    for (const query of queries)
      await forEachRecord(query, ({ id }) => eraseAdultFromInvoice(context, id, user));
    for (const side of ['proId', 'parentId']) {
      await forEachRecord(collection('clients').where(side, '==', user.id), ({ id }) =>
        ref('clients', id).delete(),
      );
    }
    const [talliesPath] = getTallyPath(user.id);
    await deleteByQuery(collection(talliesPath));
  },

  async exportChild(child) {
    const all = await readAll(filterByChild(collection('invoices'), child.id));
    return { invoices: all.filter(({ guardianIds }) => guardianIds.includes(child.parentId)) };
  },

  async exportUser(user) {
    const pro = (await ref('proProfiles', user.id).get()).data();
    const invoicesReceived = await readAll(
      collection('invoices').where('guardianIds', 'array-contains', user.id),
    );
    // A rejected pro has lost access to families' data, and an export must not give it back.
    if (!pro || pro.verifyStatus === 'rejected') return { invoicesReceived };
    return {
      invoicesReceived,
      invoicesIssued: await readAll(collection('invoices').where('issuerId', '==', user.id)),
    };
  },
};

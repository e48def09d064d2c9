import type { Registration } from '../../../data/discover/programs/records';
import { standingOf } from '../../../domain/account/standing';
import { attemptEach } from '../../core/attemptEach';
import type { Context } from '../../core/context';
import type { Lifecycle } from '../../core/lifecycle';
import { db, read, readAll, ref } from '../../core/store';
import { queryOwnerListings } from '../listingStore';
import { cancelProgram } from './cancel';
import { transitionRegistration } from './enrollment';
import { queryRegistrations } from './queries';
import { buildWithdrawal } from './respond';
import { settleRegistration } from './settle';

/** Gives the place to the next in line, and tells the organizer without naming the child. */
async function erase(context: Context, { id }: Registration) {
  const childName = 'A player';
  await transitionRegistration(context, id, (current) => {
    const withdrawal = buildWithdrawal(context, current);
    return withdrawal && { ...withdrawal, childName };
  });
  // The task of an earlier change may still be pending, and would not find the registration.
  const registration = await read(ref('registrations', id));
  if (registration?.settled === false)
    await settleRegistration(context, { ...registration, childName });
  await ref('registrations', id).delete();
}

/** Reads the child in the transaction, so that a late trigger cannot restore a removed guardian. */
const copyChildFields = ({ id, childId }: Registration) =>
  db.runTransaction(async (tx) => {
    const [registration, child] = await Promise.all([
      read(ref('registrations', id), tx),
      read(ref('children', childId), tx),
    ]);
    if (!registration || !child) return;
    const { firstName, birthYear, guardianIds, parentId } = child;
    // A removed guardian's registration passes to the owning parent, without its note.
    const reassignedFields = !guardianIds.includes(registration.parentId) && {
      parentId,
      parentName: (await read(ref('users', parentId), tx))?.name ?? '',
      note: '',
    };
    const copy = { childName: firstName, birthYear, guardianIds, ...reassignedFields };
    tx.update(ref('registrations', id), copy);
  });

const toExportRow = ({
  program,
  childName,
  status,
  feeCents,
  note,
  submittedAt,
}: Registration) => ({
  program,
  childName,
  status,
  feeCents,
  note,
  submittedAt,
});

const exportRegistrations = async (...party: Parameters<typeof queryRegistrations>) => ({
  registrations: (await readAll(queryRegistrations(...party))).map(toExportRow),
});

export const programsLifecycle: Lifecycle = {
  async userChanged(_, { id, name }) {
    const made = await readAll(queryRegistrations('parentId', id));
    for (const registration of made.filter(({ parentName }) => parentName !== name)) {
      await ref('registrations', registration.id).update({ parentName: name });
    }
  },

  async proChanged(context, pro) {
    if (standingOf(pro, context.now) !== 'barred') return;
    const listings = await readAll(queryOwnerListings(pro.id));
    await attemptEach(listings, ({ id }) => cancelProgram(context, id));
  },

  async childChanged(_, { id }) {
    for (const registration of await readAll(queryRegistrations('childId', id))) {
      await copyChildFields(registration);
    }
  },

  async eraseChild(context, { id }) {
    for (const registration of await readAll(queryRegistrations('childId', id))) {
      await erase(context, registration);
    }
  },

  exportChild: ({ id }) => exportRegistrations('childId', id),
  exportUser: ({ id }) => exportRegistrations('parentId', id),
};

import { getClientId, getTallyPath } from '../../../data/money/records';
import { ref } from '../../../functions/core/store';
import { moneyLifecycle } from '../../../functions/money/lifecycle';
import { readUnsettledInvoices } from '../../../functions/money/unsettled';
import { propagateChild, propagatePro, propagateUser } from '../../../functions/propagate';
import { readStored } from '../../support/backend';
import { addGuardian } from '../../support/family';
import { makeClient, newClient, sendInvoice } from '../../support/money';
import { addChild } from '../../support/people';
import { callAs, readInvoice, readTotals } from './helpers';

const context = { now: new Date(), services: {} };

let pro, parent, childId;

beforeAll(async () => {
  ({ pro, parent, childId } = await newClient());
});

test('a changed handle is copied to open invoices', async () => {
  const invoiceId = await sendInvoice(pro, parent);
  await ref('proProfiles', pro.uid).update('paymentMethods.venmo', 'jo-new-handle');
  await propagatePro(context, pro.uid);
  expect((await readInvoice(invoiceId)).handles).toEqual({ venmo: 'jo-new-handle' });
});

test('a changed name is copied to invoices and clients', async () => {
  const invoiceId = await sendInvoice(pro, parent);
  await ref('users', parent.uid).update({ name: 'Pat Leigh' });
  await propagateUser(context, parent.uid);
  const client = await readStored('clients', getClientId(pro.uid, parent.uid));
  expect((await readInvoice(invoiceId)).payerName).toBe('Pat Leigh');
  expect(client.parentName).toBe('Pat Leigh');
});

test('a child’s changed name is copied to invoices and clients', async () => {
  const invoiceId = await sendInvoice(pro, parent);
  await ref('children', childId).update({ firstName: 'Robyn' });
  await propagateChild(context, childId);
  const client = await readStored('clients', getClientId(pro.uid, parent.uid));
  expect((await readInvoice(invoiceId)).childNames[childId]).toBe('Robyn');
  expect(client.childNames[childId]).toBe('Robyn');
});

test('a removed guardian’s open invoice and client link pass to the owning parent', async () => {
  const siblingId = await addChild(parent, { firstName: 'Ash' });
  const guardian = await addGuardian(parent, [siblingId]);
  await makeClient(pro, guardian, [siblingId]);
  const invoiceId = await sendInvoice(pro, guardian);

  await callAs(parent, 'removeGuardian', { childId: siblingId, guardianId: guardian.uid });
  expect(await readInvoice(invoiceId)).toMatchObject({
    payerId: parent.uid,
    guardianIds: [parent.uid],
  });
  expect(await readStored('clients', getClientId(pro.uid, guardian.uid))).toBeUndefined();
  expect(await readStored('clients', getClientId(pro.uid, parent.uid))).toMatchObject({
    childIds: [childId, siblingId],
  });
});

test('erasing a child removes their name from an invoice that stays open', async () => {
  const erasedId = await addChild(parent, { firstName: 'Zinnia' });
  await makeClient(pro, parent, [erasedId]);
  const items = [{ label: 'Zinnia’s jersey', amountCents: 3000 }];
  const invoiceId = await sendInvoice(pro, parent, { items, childIds: [erasedId] });

  await callAs(parent, 'eraseChild', { childId: erasedId });
  const invoice = await readInvoice(invoiceId);
  const client = await readStored('clients', getClientId(pro.uid, parent.uid));
  expect(invoice).toMatchObject({ status: 'open', guardianIds: [parent.uid] });
  expect(JSON.stringify([invoice, client])).not.toContain('Zinnia');
});

test('a late childChanged hook does not hide an invoice from the child’s erasure', async () => {
  const erasedId = await addChild(parent, { firstName: 'Yarrow' });
  await makeClient(pro, parent, [erasedId]);
  const items = [{ label: 'Dues for Yarrow', amountCents: 3000 }];
  const invoiceId = await sendInvoice(pro, parent, { items, childIds: [erasedId] });
  const child = await readStored('children', erasedId);
  await ref('children', erasedId).delete();

  await moneyLifecycle.childChanged(context, child);
  await moneyLifecycle.eraseChild(context, child);

  expect(await readInvoice(invoiceId)).toMatchObject({
    childIds: [],
    items: [{ label: 'Dues for …' }],
  });
});

test('an invoice is unsettled for both parties until it is paid', async () => {
  const invoiceId = await sendInvoice(pro, parent);
  const isUnsettledFor = async ({ uid }) =>
    (await readUnsettledInvoices(await readStored('users', uid))).some(
      ({ id }) => id === invoiceId,
    );
  expect(await Promise.all([pro, parent].map(isUnsettledFor))).toEqual([true, true]);

  await callAs(pro, 'markInvoicePaid', { invoiceId, method: 'other' });
  expect(await Promise.all([pro, parent].map(isUnsettledFor))).toEqual([false, false]);
});

test('suspending a pro voids their open invoices', async () => {
  const other = await newClient();
  const invoiceId = await sendInvoice(other.pro, other.parent);
  await ref('proProfiles', other.pro.uid).update({ suspendedAt: new Date() });
  await propagatePro(context, other.pro.uid);
  expect((await readInvoice(invoiceId)).status).toBe('void');
});

describe('after an invoice is paid', () => {
  let other, invoiceId;

  beforeEach(async () => {
    other = await newClient();
    invoiceId = await sendInvoice(other.pro, other.parent);
    await callAs(other.pro, 'markInvoicePaid', { invoiceId, method: 'venmo' });
  });

  test('erasing the payer keeps the issuer’s collected total', async () => {
    await moneyLifecycle.eraseUser(context, await readStored('users', other.parent.uid));
    expect((await readInvoice(invoiceId)).payerName).toBe('Former member');
    expect((await readTotals(other.pro)).collectedCents).toBe(15000);
  });

  test('erasing the issuer deletes their tally', async () => {
    await moneyLifecycle.eraseUser(context, await readStored('users', other.pro.uid));
    expect(await readStored(...getTallyPath(other.pro.uid))).toBeUndefined();
  });
});

import { devServices } from '../../../../dev/functions/services';
import { minuteMs } from '../../../../domain/time';
import { handlers } from '../../../../functions/areas';
import { callAt, expectRefusal, readStored } from '../../../support/backend';
import { createConfirmedBooking } from '../../../support/booking';
import { addGuardian } from '../../../support/family';
import { settleInvoices } from '../../../support/history';
import { newClient, sendInvoice } from '../../../support/money';
import { addChild, newParent } from '../../../support/people';

test('refuses a sign-in older than five minutes', async () => {
  const { uid, email } = await newParent();
  const signIn = { uid, email, at: new Date(Date.now() - 6 * minuteMs) };
  const context = { now: new Date(), services: devServices, signIn, address: uid };
  await expectRefusal('password-needed', handlers.deleteAccount(context, {}));
});

test('deletes the user’s uploaded files', async () => {
  const parent = await newParent();
  const remove = vi.fn();
  await callAt(Date.now(), parent, { mediaStore: { remove } })('deleteAccount', {});
  expect(remove).toHaveBeenCalledWith(`users/${parent.uid}`);
});

test('removes a second guardian from the child, who stays with the parent', async () => {
  const parent = await newParent();
  const childId = await addChild(parent);
  const guardian = await addGuardian(parent, [childId]);
  await guardian.call('deleteAccount', {});
  const { guardianIds, guardianNames } = await readStored('children', childId);
  expect(guardianIds).toEqual([parent.uid]);
  expect(guardianNames).toEqual({ [parent.uid]: parent.name });
});

describe('with an open invoice', () => {
  let pro, parent, invoiceId;
  beforeAll(async () => {
    ({ pro, parent } = await newClient());
    invoiceId = await sendInvoice(pro, parent);
  });

  test('refuses the payer and names the invoice', () =>
    expect(parent.call('deleteAccount', {})).rejects.toThrow(
      /void the \$150(\.00)? invoice from Jo Park/,
    ));

  test('refuses the issuer and names the invoice', () =>
    expect(pro.call('deleteAccount', {})).rejects.toThrow(
      /void the \$150(\.00)? invoice to Pat Lee/,
    ));

  test('succeeds once the invoice is void', async () => {
    await pro.call('voidInvoice', { invoiceId });
    await parent.call('deleteAccount', {});
    expect(await readStored('users', parent.uid)).toBeUndefined();
  });
});

test('refuses a pro who owes a refund', async () => {
  const { pro, parent, childId } = await newClient();
  const bookingId = await createConfirmedBooking(pro, parent, childId);
  await settleInvoices([pro]);
  await pro.call('cancelBooking', { bookingId });
  await expectRefusal('unsettled-invoices', pro.call('deleteAccount', {}));
});

test('refuses a pro who has been paid for a future booking', async () => {
  const { pro, parent, childId } = await newClient();
  await createConfirmedBooking(pro, parent, childId);
  await settleInvoices([pro]);
  await expectRefusal('unsettled-invoices', pro.call('deleteAccount', {}));
});

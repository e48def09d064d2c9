/** No trigger fires in this project, so a deferred task stays stored, as after an interruption. */
import { actAs } from '../../../dev/actAs';
import { collection, readAll } from '../../../functions/core/store';
import { expectRefusal, retryPendingTasks } from '../../support/backend';
import { buildInvoiceInput, newClient, sendInvoice } from '../../support/money';
import { decideCheck, endTrial } from '../../support/people';
import { approveCharge, readNoticeTitles } from './helpers';

let pro, parent, invoiceId;

beforeEach(async () => {
  ({ pro, parent } = await newClient());
  invoiceId = await sendInvoice(pro, parent);
});

const callDeferred = (person, name, input) => actAs(person.uid, { defersTasks: true })(name, input);
const reportPayment = () =>
  callDeferred(parent, 'reportInvoicePaid', { invoiceId, method: 'venmo' });

async function readTitlesAfterRetry(person, path = `/invoice/${invoiceId}`) {
  await retryPendingTasks();
  return readNoticeTitles(person, path);
}

test('the task of createInvoice notifies the family', async () => {
  const input = buildInvoiceInput(parent);
  const path = `/invoice/${input.invoiceId}`;
  await callDeferred(pro, 'createInvoice', input);
  expect(await readNoticeTitles(parent, path)).toEqual([]);
  expect(await readTitlesAfterRetry(parent, path)).toEqual(['New invoice from Jo Park']);
});

test('late tasks notify of each transition, not only the last', async () => {
  await reportPayment();
  await callDeferred(pro, 'markInvoiceNotReceived', { invoiceId });
  await callDeferred(pro, 'voidInvoice', { invoiceId });
  expect(await readTitlesAfterRetry(parent)).toEqual([
    'Invoice voided',
    'New invoice from Jo Park',
    'Payment not received',
  ]);
});

test('the task of a transition has the invoice id and no names', async () => {
  await reportPayment();
  const tasksJson = JSON.stringify(await readAll(collection('tasks')));
  expect(tasksJson).toContain(invoiceId);
  expect(tasksJson).not.toMatch(/Jo Park|Pat Lee|Robin/);
});

test('a late task does not notify an issuer who has since been barred', async () => {
  await reportPayment();
  await decideCheck(pro, 'reject');
  expect(await readTitlesAfterRetry(pro)).toEqual([]);
});

test('a charge that a refused call has recorded is announced', async () => {
  await parent.call('startCardPayment', { invoiceId });
  await approveCharge(pro, invoiceId);
  await expectRefusal('invoice-paid', callDeferred(pro, 'voidInvoice', { invoiceId }));
  expect(await readTitlesAfterRetry(pro)).toEqual(['Pat Lee paid by card']);
});

test('the task of a lapse notifies the pro', async () => {
  await endTrial(pro);
  await expectRefusal('no-plan', callDeferred(pro, 'confirmPlan', {}));
  expect(await readNoticeTitles(pro, '/subscription')).toEqual([]);
  expect(await readTitlesAfterRetry(pro, '/subscription')).toEqual(['Your free trial has ended']);
});

import { getTallyPath } from '../../../data/money/records';
import { moneyDevActions } from '../../../dev/functions/money';
import { getTotals } from '../../../domain/money/tally';
import { collection, readAll } from '../../../functions/core/store';
import { callAt, expectRefusal, readStored } from '../../support/backend';
import { testTimeZone } from '../../support/dates';
import { readIssuedInvoices } from '../../support/money';

export const callAs = (person, name, input) => callAt(Date.now(), person)(name, input);

export const readInvoice = (invoiceId) => readStored('invoices', invoiceId);

export async function readTotals(pro, { teamId, now = new Date() } = {}) {
  const tally = await readStored(...getTallyPath(pro.uid, teamId));
  return getTotals(tally ?? {}, testTimeZone, now);
}

/** The sorted titles of the notices that `person` has for the in-app `path`. */
export async function readNoticeTitles(person, path) {
  const notices = await readAll(collection('notices').where('userId', '==', person.uid));
  return notices
    .filter((notice) => notice.path === path)
    .map(({ title }) => title)
    .sort();
}

/** Adds an approved charge to the dev ledger, as the card stand-in does. Returns its id. */
export const approveCharge = (pro, invoiceId, amountCents = 15000) =>
  moneyDevActions.approveCharge({ invoiceId, issuerId: pro.uid, amountCents });

/** Asserts that `makeCall` is refused for `reason` and leaves the invoices and totals of `pro` as they were. */
export async function expectRefusalWithoutChange(pro, reason, makeCall) {
  const readState = () => Promise.all([readIssuedInvoices(pro), readTotals(pro)]);
  const before = await readState();
  await expectRefusal(reason, makeCall());
  expect(await readState()).toEqual(before);
}

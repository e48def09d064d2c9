/** Shared by the registration tests: an organizer, three families and shorthand for their calls. */
import { callAt, readStored } from '../../support/backend';
import { registerChild } from '../../support/discover';
import { addChild, newParent } from '../../support/people';

export const createFamilies = (firstNames) =>
  Promise.all(
    firstNames.map(async (firstName) => {
      const parent = await newParent();
      return { ...parent, childId: await addChild(parent, { firstName }) };
    }),
  );

/** Registers each family's child in order, and returns the registration ids. */
export async function registerFamilies(families, listingId) {
  const registrationIds = [];
  for (const family of families) {
    registrationIds.push(await registerChild(family, listingId, family.childId));
  }
  return registrationIds;
}

export const decideRegistration = (coach, registrationId, decision, now = new Date()) =>
  callAt(now, coach)('decideRegistration', { registrationId, decision });

export const withdrawRegistration = (family, registrationId, now = new Date()) =>
  callAt(now, family)('withdrawRegistration', { registrationId });

export const readStatuses = (registrationIds) =>
  Promise.all(registrationIds.map(async (id) => (await readStored('registrations', id)).status));

export async function readInvoice(registrationId) {
  const { invoiceId } = await readStored('registrations', registrationId);
  return readStored('invoices', invoiceId);
}

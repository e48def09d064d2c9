import { updateDoc, writeBatch } from 'firebase/firestore';
import type { Profile } from '../../data/account/profileFields';
import { placeOfZip } from '../../domain/zips';
import { connection } from '../connection';
import { liveRecord } from '../source';
import { record, write } from '../store';

export const ownUser = (uid: string) => liveRecord(record('users', uid), { stored: true });

export const ownProProfile = (uid: string) =>
  liveRecord(record('proProfiles', uid), { stored: true });

/** Omits the payment methods, which another device may have changed since the form opened. */
export async function saveProfile(uid: string, { pro, ...person }: Profile): Promise<void> {
  await write(async () => {
    // The rules can check a ZIP's shape, but not that it exists.
    await placeOfZip(person.zip);
    const batch = writeBatch(connection().db).update(record('users', uid), person);
    if (pro) {
      const { paymentMethods: _paymentMethods, ...proFields } = pro;
      batch.update(record('proProfiles', uid), { ...proFields, sports: person.sports });
    }
    await batch.commit();
  });
}

export async function savePaymentMethods(uid: string, { pro }: Profile): Promise<void> {
  if (!pro) return;
  await write(() => updateDoc(record('proProfiles', uid), { paymentMethods: pro.paymentMethods }));
}

export const finishOnboarding = (uid: string) =>
  write(() => updateDoc(record('proProfiles', uid), { onboarded: true }));

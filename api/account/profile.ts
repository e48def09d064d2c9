import { updateDoc, writeBatch } from 'firebase/firestore';
import type { Profile } from '../../data/account/profileFields';
import { placeOfZip } from '../../domain/zips';
import { connection } from '../connection';
import { liveRecord } from '../source';
import { record, write } from '../store';

export const ownUser = (uid: string) => liveRecord(record('users', uid), { stored: true });

export const ownProProfile = (uid: string) =>
  liveRecord(record('proProfiles', uid), { stored: true });

export async function saveProfile(uid: string, { pro, ...person }: Profile): Promise<void> {
  await write(async () => {
    // The rules can check a ZIP's shape, but not that it exists.
    await placeOfZip(person.zip);
    const batch = writeBatch(connection().db).update(record('users', uid), person);
    if (pro) batch.update(record('proProfiles', uid), { ...pro, sports: person.sports });
    await batch.commit();
  });
}

export const finishOnboarding = (uid: string) =>
  write(() => updateDoc(record('proProfiles', uid), { onboarded: true }));

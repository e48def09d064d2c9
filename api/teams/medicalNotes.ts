import { setDoc } from 'firebase/firestore';
import { medicalNotesPath, type MedicalNote } from '../../data/teams/records';
import { liveList, liveRecord } from '../source';
import { record, records, write } from '../store';
import { getMedicalNotesKey } from './cacheKeys';

/** Staff only. Stored, because an emergency contact must be readable without a connection. */
export const watchTeamMedicalNotes = (teamId: string) =>
  liveList(getMedicalNotesKey(teamId), records(medicalNotesPath(teamId)), { stored: true });

export const watchMedicalNote = (teamId: string, childId: string) =>
  liveRecord(record(medicalNotesPath(teamId), childId));

/** Writes the same `note` to each team in `teamIds`, so that no coach keeps an outdated copy. */
export const saveMedicalNote = (teamIds: readonly string[], note: MedicalNote) =>
  write(async () => {
    const documents = teamIds.map((teamId) => record(medicalNotesPath(teamId), note.id));
    await Promise.all(documents.map((document) => setDoc(document, note)));
  });

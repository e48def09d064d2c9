import { readMail } from '../../../dev/functions/mailbox';
import { collection, readAll } from '../../../functions/core/store';
import { newPro } from '../../support/people';

export const medicalNote = {
  contactName: 'Pat Lee',
  contactPhone: '+15125550134',
  allergies: 'Peanuts',
};

export const createCoach = (profile = {}) => newPro('coach', { name: 'Casey Reed', ...profile });

export const readRoster = (team) => readAll(collection('rosters').where('teamId', '==', team.id));

export const readInvitations = (team) =>
  readAll(collection('invitations').where('teamId', '==', team.id));

export async function readNoticeTitles(person, path) {
  const notices = collection('notices').where('userId', '==', person.uid).where('path', '==', path);
  return (await readAll(notices)).map(({ title }) => title);
}

export const countMail = async (email) => (await readMail(email)).length;

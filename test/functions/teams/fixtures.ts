import { readMail } from '../../../dev/functions/mailbox';
import { collection, readAll } from '../../../functions/core/store';
import { callAt } from '../../support/backend';
import { freshId, newParent, newPro } from '../../support/people';

/** Returns `person` with a `call` that runs handlers in this process, which is faster than HTTP. */
const bindInProcessCalls = (person) => ({
  ...person,
  call: (name, input) => callAt(Date.now(), person)(name, input),
});

export const createCoach = async (profile = {}) =>
  bindInProcessCalls(await newPro('coach', { name: 'Casey Reed', ...profile }));

export const createParent = async (profile = {}) => bindInProcessCalls(await newParent(profile));

/** Returns the new player's id. */
export async function addNamedPlayer(team, fields = {}) {
  const playerId = freshId();
  const player = { firstName: 'June', lastInitial: 'P', jersey: '8', ...fields };
  await team.coach.call('savePlayer', { teamId: team.id, playerId, ...player });
  return playerId;
}

export const readRoster = (team) => readAll(collection('rosters').where('teamId', '==', team.id));

export const readInvitations = (team) =>
  readAll(collection('invitations').where('teamId', '==', team.id));

export async function readNoticeTitles(person, path) {
  const notices = collection('notices').where('userId', '==', person.uid).where('path', '==', path);
  return (await readAll(notices)).map(({ title }) => title);
}

export const countMail = async (email) => (await readMail(email)).length;

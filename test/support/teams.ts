/** Teams for one test, made through the same calls that the app makes. */
import { addChild, freshId, newParent, newPro } from './people';
import { randomBytes } from 'node:crypto';
import { readMail } from '../../dev/functions/mailbox';

export const freshToken = () => randomBytes(24).toString('hex');

/** An empty team, with a new clear coach unless one is given. */
export async function newTeam({ coach, ...fields } = {}) {
  const teamId = freshId();
  const owner = coach ?? (await newPro('coach', { name: 'Casey Reed' }));
  const details = {
    name: 'Maple Foxes',
    season: 'Spring',
    sport: 'soccer',
    timeZone: 'America/Chicago',
    ...fields,
  };
  await owner.call('createTeam', { teamId, ...details });
  return { ...details, id: teamId, teamId, listingId: `team-${teamId}`, coach: owner };
}

/** Returns the new player's id. */
export async function addNamedPlayer(team, fields = {}) {
  const playerId = freshId();
  const player = { firstName: 'June', lastInitial: 'P', jersey: '8', ...fields };
  await team.coach.call('savePlayer', { teamId: team.id, playerId, ...player });
  return playerId;
}

/** Gives the link's token. */
export async function invite(team, email, { role = 'family', playerIds = [] } = {}) {
  const token = freshToken();
  const invitees = [{ email, token, playerIds }];
  await team.coach.call('sendInvitation', { teamId: team.id, role, invitees });
  return token;
}

/** Returns the in-app path of the link in the newest mail to `email`. */
export async function readInvitationPath(email) {
  const [mail] = await readMail(email);
  return /\/join\/\w+/.exec(mail.text)[0];
}

/** Brings children whom a parent already has onto the team. */
export async function joinTeam(team, parent, childIds) {
  const token = await invite(team, parent.email);
  const children = childIds.map((childId) => ({ childId }));
  await parent.call('acceptInvitation', { token, children });
}

/** A new parent whose children are on the team: the parent, with `childIds` and the first `childId`. */
export async function newFamilyOn(team, { children = ['Robin'], ...profile } = {}) {
  const parent = await newParent(profile);
  const childIds = [];
  for (const firstName of children) childIds.push(await addChild(parent, { firstName }));
  await joinTeam(team, parent, childIds);
  return { ...parent, childIds, childId: childIds[0] };
}

export async function newAssistantOn(team, profile = {}) {
  const assistant = await newPro('coach', { name: 'Alex Moss', ...profile });
  const token = await invite(team, assistant.email, { role: 'assistant' });
  await assistant.call('acceptInvitation', { token });
  return assistant;
}

/** For a child who joined without having been added by name. */
export const removeFromTeam = (team, childId) =>
  team.coach.call('removePlayer', { teamId: team.id, playerId: `${team.id}_${childId}` });

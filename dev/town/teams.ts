import { medicalNotesPath } from '../../data/teams/records';
import { suggestSeasonName } from '../../domain/teams/season';
import { dayMs, later } from '../../domain/time';
import { digest } from '../../functions/core/digest';
import { ref } from '../../functions/core/store';
import { actAs } from '../actAs';
import { adults, emailOf, kids, townZone } from './cast';

type KidId = keyof typeof kids;

const teams = [
  { teamId: 'cedar-hawks', coach: 'renee', name: 'Cedar Hawks', sport: 'soccer' },
  { teamId: 'creek-cubs', coach: 'walt', name: 'Creek Cubs', sport: 'basketball' },
] as const;

const [hawks, cubs] = teams;

const families = [
  { team: hawks, parent: 'dana', phone: '+15125550134', jerseys: { maya: '10' } },
  { team: hawks, parent: 'omar', phone: '+15125550171', jerseys: { nadia: '4' } },
  { team: hawks, parent: 'grace', phone: '', jerseys: { elsa: '1' } },
  { team: hawks, parent: 'luis', phone: '+15125550118', jerseys: { mateo: '7', lucia: '11' } },
  { team: cubs, parent: 'dana', phone: '+15125550134', jerseys: { leo: '23' } },
] as const;

const allergies: Partial<Record<KidId, string>> = {
  maya: 'Peanuts. Her EpiPen is in the front pocket of her bag.',
  mateo: 'Asthma. He uses his inhaler before games.',
};

const awaited = [
  { playerId: 'hawks-june', firstName: 'June', lastInitial: 'P', jersey: '8' },
  { playerId: 'hawks-theo', firstName: 'Theo', lastInitial: 'B', jersey: '14' },
];

const tokenFor = (teamId: string, email: string) => digest(`${teamId}/${email}`).slice(0, 48);

async function seedFamily({ team, parent, phone, jerseys }: (typeof families)[number], now: Date) {
  const { teamId } = team;
  const coach = actAs(team.coach, { now });
  const players = (Object.entries(jerseys) as [KidId, string][]).map(([childId, jersey]) => ({
    childId,
    jersey,
    playerId: `${teamId}_${childId}`,
  }));
  for (const { childId, ...player } of players) {
    const { firstName } = kids[childId];
    await coach('savePlayer', { ...player, teamId, firstName, lastInitial: '' });
  }
  const email = emailOf(parent);
  const token = tokenFor(teamId, email);
  const playerIds = players.map(({ playerId }) => playerId);
  await coach('sendInvitation', { teamId, invitees: [{ email, token, playerIds }] });
  await actAs(parent, { now })('acceptInvitation', { token, children: players });
  for (const { childId } of phone ? players : []) {
    await ref(medicalNotesPath(teamId), childId).set({
      id: childId,
      contactName: adults[parent].name,
      contactPhone: phone,
      allergies: allergies[childId] ?? '',
    });
  }
}

export async function seedTeams(): Promise<void> {
  const season = suggestSeasonName(new Date());
  const now = later(new Date(), -35 * dayMs);
  for (const { coach, ...team } of teams) {
    await actAs(coach, { now })('createTeam', { ...team, season, timeZone: townZone });
  }
  for (const family of families) await seedFamily(family, now);

  const { teamId } = hawks;
  const renee = actAs(hawks.coach);
  for (const player of awaited) await renee('savePlayer', { ...player, teamId });
  const email = emailOf('pruitt');
  const invitee = { email, token: tokenFor(teamId, email), playerIds: ['hawks-june'] };
  await renee('sendInvitation', { teamId, invitees: [invitee] });
}

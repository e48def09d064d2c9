import { everyone, guardians, teamParents, teamStaff, unbarredPros } from '../actors';
import { getToken } from '../fixture/context';
import { buildInvitee, teamFields } from '../fixture/team';

export const defaultPro = 'coach';

const teamId = 'team';
const { token } = buildInvitee('invited');
const playerFields = { firstName: 'June', lastInitial: 'P', jersey: '8' };

const childrenWithTeamPermission = [
  'childWithCalendar',
  'childWithAnnouncements',
  'childWithMsgTeammates',
  'childWithMsgCoaches',
];

export const collectionRows = [
  { path: 'teams/team', read: [...teamParents, ...teamStaff, ...childrenWithTeamPermission] },
  { path: 'rosters/team_child', read: [...teamParents, ...teamStaff, 'childWithMsgTeammates'] },
  { path: 'invitations/{invitation}', read: unbarredPros },
  {
    path: 'teams/team/medicalNotes/child',
    newId: 'teammate',
    get: [...guardians, ...teamStaff],
    list: teamStaff,
    create: ['teammateParent'],
    update: ['owner'],
  },
];

export const callRows = [
  {
    name: 'createTeam',
    input: { ...teamFields, teamId: 'new' },
    allowed: [...teamStaff, 'strangerPro'],
  },
  {
    name: 'createTeam',
    variant: 'with a taken id',
    skipped: unbarredPros,
    input: { ...teamFields, teamId, name: 'Renamed' },
    allowed: [],
  },
  { name: 'updateTeam', input: { ...teamFields, teamId, name: 'Renamed' }, allowed: unbarredPros },
  {
    name: 'startSeason',
    input: { ...teamFields, teamId: 'new', sourceTeamId: teamId, playerIds: ['team_child'] },
    allowed: ['clearPro'],
  },
  { name: 'archiveTeam', input: { teamId }, allowed: unbarredPros },
  { name: 'reopenTeam', input: { teamId: 'archived' }, allowed: unbarredPros },
  {
    name: 'savePlayer',
    input: { ...playerFields, teamId, playerId: 'new' },
    allowed: unbarredPros,
  },
  {
    name: 'importRoster',
    input: { teamId, importId: 'new', players: [{ ...playerFields, birthYear: null, emails: [] }] },
    allowed: unbarredPros,
  },
  { name: 'addChildToTeam', input: { teamId, childId: 'sibling' }, allowed: ['clearPro'] },
  {
    name: 'addChildToTeam',
    variant: 'who never registered',
    input: { teamId, childId: 'stranger-child' },
    allowed: [],
  },
  { name: 'removePlayer', input: { teamId, playerId: 'team_child' }, allowed: unbarredPros },
  { name: 'leaveTeam', input: { teamId, childId: 'child' }, allowed: ['owner'] },
  { name: 'removeAssistant', input: { teamId, userId: 'assistant' }, allowed: teamStaff },
  {
    name: 'sendInvitation',
    input: { teamId, invitees: [buildInvitee('new')] },
    allowed: ['clearPro'],
  },
  {
    name: 'resendInvitation',
    input: ({ ids }) => ({ teamId, invitationId: ids.invitation, token: getToken('resent') }),
    allowed: ['clearPro'],
  },
  {
    name: 'revokeInvitation',
    input: ({ ids }) => ({ teamId, invitationId: ids.invitation }),
    allowed: unbarredPros,
  },

  // For these calls, the token is the credential.
  { name: 'previewInvitation', input: { token }, allowed: everyone },
  {
    name: 'previewInvitation',
    variant: 'with a wrong token',
    input: { token: getToken('wrong') },
    allowed: [],
  },
  {
    name: 'acceptInvitation',
    input: { token, children: [{ childId: 'sibling' }] },
    allowed: guardians,
  },
];

import {
  groupInvitablePlayers,
  planRosterImport,
} from '../../../domain/teams/import/roster/planImport';
import { digest } from '../../core/digest';
import { handler } from '../../core/handler';
import { readAll } from '../../core/store';
import { requireCoach } from '../access';
import { prepareInvitations } from '../invitations';
import { savePlayers } from '../players';
import { queryPlayers } from '../queries';

export const importRoster = handler(
  'importRoster',
  { roles: ['coach'], limit: { perHour: 30 } },
  async (context, { teamId, importId, players, invitees }) => {
    const team = await requireCoach(context, teamId);
    const roster = await readAll(queryPlayers(teamId, 'invited', 'active'));
    // Concurrent identical calls derive the same ids, which sort in row order.
    const idPrefix = digest(JSON.stringify([teamId, importId, players])).slice(0, 20);
    const plan = planRosterImport(players, roster).map((planned, index) => ({
      ...planned,
      playerId: planned.storedEntry?.id ?? `${idPrefix}-${String(index).padStart(3, '0')}`,
    }));
    const playersByEmail = groupInvitablePlayers(plan);
    const invitations = invitees.flatMap((invitee) => {
      const playerIds = playersByEmail.get(invitee.email)?.map(({ playerId }) => playerId);
      return playerIds ? { ...invitee, playerIds } : [];
    });
    // Runs before `savePlayers`, so that a refusal leaves the roster unchanged.
    const sendInvitations =
      invitations.length > 0
        ? await prepareInvitations(context, team, invitations, 'family')
        : null;

    const added = plan.filter(({ action }) => action === 'add');
    const changed = plan.filter(({ action }) => action === 'change');
    await savePlayers(
      team,
      [...added, ...changed].map(({ playerId, values }) => ({ ...values, playerId })),
    );
    const invitationCount = sendInvitations ? (await sendInvitations()).sent : 0;
    return { addedCount: added.length, changedCount: changed.length, invitationCount };
  },
);

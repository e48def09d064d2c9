import { pathTo } from '../../data/links';
import { medicalNotesPath, type Team } from '../../data/teams/records';
import { listAdultIds } from '../../domain/teams/roster';
import { counted } from '../../domain/words';
import type { Context } from '../core/context';
import { notify } from '../core/notify';
import { repeatWhileChanged } from '../core/repeatWhileChanged';
import { db, ref } from '../core/store';
import { defineStep, disableDeferral, runTransactionWithTask } from '../core/tasks';
import { cancelTeamRegistrations, saveTeamListing } from '../discover/teamListing';
import { syncTeamConversations } from '../messages/teamConversations';
import { readTeam } from './access';
import { revokeAllInvitations } from './invitations';
import { cancelFutureEvents } from './schedule/prune';

/** Updates the listing and conversations of a team from its record. */
export const syncTeamCopiesStep = defineStep('syncTeamCopies', (context, teamId: string) =>
  repeatWhileChanged(async (readSource) => {
    const team = await readSource(ref('teams', teamId));
    if (!team) return;
    await Promise.all([saveTeamListing(context, team), syncTeamConversations(context, teamId)]);
  }),
);

/** Revokes invitations, cancels future events and deletes medical notes. History stays readable. */
const closeSeasonStep = defineStep('closeSeason', async (context, teamId: string) => {
  const team = await readTeam(teamId);
  const { archivedAt } = team;
  if (!archivedAt) return;
  const [cancelledCount] = await Promise.all([
    cancelFutureEvents(context, team.id),
    revokeAllInvitations(team.id),
    db.recursiveDelete(db.collection(medicalNotesPath(team.id))),
  ]);
  const cancellation =
    cancelledCount > 0 ? `${counted(cancelledCount, 'upcoming event')} won’t take place. ` : '';
  const recipientIds = listAdultIds(team).filter((id) => id !== team.coachId);
  await notify(context, recipientIds, {
    key: `team-archived/${team.id}/${archivedAt.toISOString()}`,
    topic: 'teams',
    title: `The season is over for ${team.name}`,
    body: `${cancellation}You can still read its results and announcements.`,
    path: pathTo('Team', team.id),
    aboutIds: [team.id],
  });
});

const cancelRegistrationsStep = defineStep(
  'cancelTeamRegistrations',
  async (context, teamId: string) => {
    const team = await readTeam(teamId);
    if (team.archivedAt) await cancelTeamRegistrations(context, team);
  },
);

/** Archiving closes children's conversations, so its steps are not deferred. */
export const archiveSeason = (context: Context, { id }: Team): Promise<void> =>
  runTransactionWithTask(disableDeferral(context), async (tx) => {
    if ((await readTeam(id, tx)).archivedAt) return [];
    tx.update(ref('teams', id), { archivedAt: context.now });
    return [syncTeamCopiesStep(id), closeSeasonStep(id), cancelRegistrationsStep(id)];
  });

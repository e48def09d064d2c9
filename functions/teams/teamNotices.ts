import type { User } from '../../data/account/records';
import type { Child } from '../../data/family/records';
import { pathTo } from '../../data/links';
import type { Team } from '../../data/teams/records';
import { listed } from '../../domain/words';
import { notifyPro } from '../account/notifyPro';
import type { Context } from '../core/context';
import { notify, type NoticeDraft } from '../core/notify';
import { collection, deleteByQuery, notFound, read, readByIds, ref } from '../core/store';
import { defineStep } from '../core/tasks';
import { readTeam } from './access';

interface TeamAction {
  teamId: string;
  /** The user who made the change, and who is not notified of it. */
  actorId: string;
}

interface RosterNotice extends Omit<NoticeDraft, 'topic'> {
  guardianIds?: string[];
  staffIds?: string[];
}

async function readTeamAndActor({ teamId, actorId }: TeamAction) {
  const [team, actor] = await Promise.all([readTeam(teamId), read(ref('users', actorId))]);
  if (!actor || actor.deletedAt) throw notFound('person');
  return { team, actor };
}

async function notifyOthers(
  context: Context,
  { teamId, actorId }: TeamAction,
  { guardianIds = [], staffIds = [], key, ...content }: RosterNotice,
): Promise<void> {
  const notice = { ...content, key: `${key}/${teamId}/${+context.now}`, topic: 'teams' } as const;
  const isOther = (id: string) => id !== actorId;
  await notify(context, guardianIds.filter(isOther), notice);
  await Promise.all(staffIds.filter(isOther).map((id) => notifyPro(context, id, notice)));
}

type PlayerChange = 'added' | 'removed' | 'left';

function buildPlayerNotice(
  change: PlayerChange,
  team: Team,
  child: Child,
  actor: User,
): RosterNotice {
  const base = {
    key: `player-${change}/${child.id}`,
    path: pathTo('Team', team.id),
    aboutIds: [child.id, actor.id],
  };
  switch (change) {
    case 'added':
      return {
        ...base,
        guardianIds: child.guardianIds,
        title: `${child.firstName} is on ${team.name}`,
        body: `${actor.name} added them for ${team.season}. Check their emergency details.`,
      };
    case 'removed':
      return {
        ...base,
        guardianIds: child.guardianIds,
        title: `${child.firstName} is no longer on ${team.name}`,
        body: 'The coach has changed the roster.',
        path: pathTo('Child', child.id),
        aboutIds: [child.id],
      };
    case 'left':
      return {
        ...base,
        staffIds: [team.coachId],
        title: `${child.firstName} has left ${team.name}`,
        body: `${actor.name} took ${child.firstName} off the roster.`,
      };
  }
}

export const notifyPlayerChangeStep = defineStep(
  'notifyPlayerChange',
  async (context, action: TeamAction & { childId: string; change: PlayerChange }) => {
    const [{ team, actor }, child] = await Promise.all([
      readTeamAndActor(action),
      read(ref('children', action.childId)),
    ]);
    if (!child) return;
    await notifyOthers(context, action, buildPlayerNotice(action.change, team, child, actor));
  },
);

export const notifyAssistantLeftStep = defineStep(
  'notifyAssistantLeft',
  async (context, action: TeamAction & { assistantId: string }) => {
    const { assistantId } = action;
    const { team, actor } = await readTeamAndActor(action);
    const subject = actor.id === assistantId ? `${actor.name} is` : 'You are';
    await notifyOthers(context, action, {
      key: `assistant-left/${assistantId}`,
      staffIds: [team.coachId, assistantId],
      title: `The coaches of ${team.name} have changed`,
      body: `${subject} no longer an assistant coach.`,
      path: pathTo('Team', team.id),
      aboutIds: [assistantId],
    });
  },
);

/** `childIds` is empty for an assistant's invitation. */
export const notifyInvitationAcceptedStep = defineStep(
  'notifyInvitationAccepted',
  async (context, action: TeamAction & { childIds: string[] }) => {
    const [{ team, actor }, children] = await Promise.all([
      readTeamAndActor(action),
      readByIds('children', action.childIds),
    ]);
    const players = listed(children.map((child) => child.firstName));
    const isAssistant = action.childIds.length === 0;
    await notifyOthers(context, action, {
      key: `invitation-accepted/${actor.id}`,
      staffIds: [team.coachId],
      title: `${players || actor.name} joined ${team.name}`,
      body: `${actor.name} accepted your invitation${isAssistant ? ' to assist' : ''}.`,
      path: pathTo('Team', team.id),
      aboutIds: [actor.id, ...action.childIds],
    });
  },
);

/** Deletes the notices of `userIds` about `teamId`, which hold event times and locations. */
export async function deleteTeamNotices(teamId: string, userIds: readonly string[]): Promise<void> {
  const teamNotices = collection('notices').where('aboutIds', 'array-contains', teamId);
  await Promise.all(userIds.map((id) => deleteByQuery(teamNotices.where('userId', '==', id))));
}

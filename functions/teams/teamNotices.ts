import type { User } from '../../data/account/records';
import type { Child } from '../../data/family/records';
import { pathTo } from '../../data/links';
import type { Team } from '../../data/teams/records';
import { listed } from '../../domain/words';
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

interface TeamNotice extends Omit<NoticeDraft, 'topic'> {
  userIds: string[];
}

async function readTeamAndActor({ teamId, actorId }: TeamAction) {
  const [team, actor] = await Promise.all([readTeam(teamId), read(ref('users', actorId))]);
  if (!actor || actor.deletedAt) throw notFound('person');
  return { team, actor };
}

function notifyOthers(context: Context, action: TeamAction, { userIds, ...notice }: TeamNotice) {
  const key = `${notice.key}/${action.teamId}/${+context.now}`;
  const otherIds = userIds.filter((id) => id !== action.actorId);
  return notify(context, otherIds, { ...notice, key, topic: 'teams' });
}

type PlayerChange = 'added' | 'removed' | 'left';

function buildPlayerNotice(
  change: PlayerChange,
  team: Team,
  child: Child,
  actor: User,
): TeamNotice {
  const base = {
    key: `player-${change}/${child.id}`,
    userIds: child.guardianIds,
    path: pathTo('Team', team.id),
    aboutIds: [child.id, actor.id],
  };
  switch (change) {
    case 'added':
      return {
        ...base,
        title: `${child.firstName} is on ${team.name}`,
        body: `${actor.name} added them for ${team.season}. Check their emergency details.`,
      };
    case 'removed':
      return {
        ...base,
        title: `${child.firstName} is no longer on ${team.name}`,
        body: 'The coach has changed the roster.',
        path: pathTo('Child', child.id),
        aboutIds: [child.id],
      };
    case 'left':
      return {
        ...base,
        userIds: [team.coachId],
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
      userIds: [team.coachId, assistantId],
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
      userIds: [team.coachId],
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

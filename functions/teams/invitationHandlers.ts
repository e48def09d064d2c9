import { pathTo } from '../../data/links';
import { getInvitationStatus } from '../../domain/teams/invitations';
import { dayIn } from '../../domain/time';
import { handler } from '../core/handler';
import { sweep } from '../core/job';
import { notify } from '../core/notify';
import { collection, db, read, ref } from '../core/store';
import { readTeam, requireCoach } from './access';
import { inviteAddresses, reissueInvitation, revokeUnusedInvitation } from './invitations';

// The rate is limited where the mail is sent, by addresses and not by calls.
const coaches = { roles: ['coach'] } as const;

export const sendInvitation = handler(
  'sendInvitation',
  coaches,
  async (context, { teamId, invitees, role }) =>
    inviteAddresses(context, await requireCoach(context, teamId), invitees, role),
);

export const resendInvitation = handler('resendInvitation', coaches, async (context, input) =>
  reissueInvitation(context, await requireCoach(context, input.teamId), input),
);

export const revokeInvitation = handler('revokeInvitation', coaches, async (context, input) =>
  revokeUnusedInvitation(await requireCoach(context, input.teamId), input.invitationId),
);

export const expireInvitations = sweep({
  schedule: 'every 60 minutes',
  due: (now) =>
    collection('invitations').where('status', '==', 'sent').where('expiresAt', '<=', now),
  async settle(context, { id, teamId, expiresAt }) {
    const team = await readTeam(teamId);
    await notify(context, [team.coachId], {
      key: `invitations-expired/${teamId}/${dayIn(expiresAt, team.timeZone)}`,
      topic: 'teams',
      title: `An invitation to ${team.name} has expired`,
      body: 'You can send it again from the roster.',
      path: pathTo('Team', teamId),
      aboutIds: [],
    });
    await db.runTransaction(async (tx) => {
      const current = await read(ref('invitations', id), tx);
      if (!current) return;
      tx.update(ref('invitations', id), { status: getInvitationStatus(current, context.now) });
    });
  },
});

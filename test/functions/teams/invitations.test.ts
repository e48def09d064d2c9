import { setTimeout as sleep } from 'node:timers/promises';
import { readMail } from '../../../dev/functions/mailbox';
import { dayMs } from '../../../domain/time';
import { callAt, expectRefusal, readStored, runJob } from '../../support/backend';
import { addChild, callWith, freshEmail, newParent } from '../../support/people';
import { addNamedPlayer, freshToken, invite, newTeam, removeFromTeam } from '../../support/teams';
import { countMail, createCoach, readInvitations, readNoticeTitles, readRoster } from './fixtures';

let coach, parent, otherParent, childId, otherChildId, team, email;

beforeAll(async () => {
  [coach, parent, otherParent] = await Promise.all([createCoach(), newParent(), newParent()]);
  childId = await addChild(parent);
  otherChildId = await addChild(otherParent, { firstName: 'Kit' });
});

beforeEach(async () => {
  team = await newTeam({ coach });
  email = freshEmail();
});

const acceptAs = (person, token, ...children) =>
  person.call('acceptInvitation', { token, children });

async function readInvitationKey() {
  const [{ id }] = await readInvitations(team);
  return { teamId: team.id, invitationId: id };
}

describe('sending', () => {
  test('mails the token in a link to the normalized address', async () => {
    const token = await invite(team, ` ${email.toUpperCase()} `);
    const [mail] = await readMail(email);
    expect(mail.text).toContain(`/join/${token}`);
  });

  test('does not store the token', async () => {
    const token = await invite(team, email);
    const [invitation] = await readInvitations(team);
    expect(JSON.stringify(invitation)).not.toContain(token);
  });

  test('mails once when the same address is invited twice concurrently', async () => {
    await Promise.all([invite(team, email), invite(team, email)]);
    expect(await countMail(email)).toBe(1);
  });

  test('stores nothing when the mailer fails', async () => {
    const mailer = { send: () => Promise.reject(new Error('SMTP unavailable')) };
    const input = { teamId: team.id, invitees: [{ email, token: freshToken() }] };
    await expect(callAt(Date.now(), coach, { mailer })('sendInvitation', input)).rejects.toThrow(
      'SMTP',
    );
    expect(await readInvitations(team)).toEqual([]);
  });

  test('finishes the other mails before it reports a failed one', async () => {
    const failingEmail = freshEmail();
    const mailedAddresses = [];
    async function send({ to }) {
      if (to === failingEmail) throw new Error('SMTP unavailable');
      await sleep(300);
      mailedAddresses.push(to);
    }
    const invitees = [failingEmail, email].map((address) => ({
      email: address,
      token: freshToken(),
    }));
    const call = callAt(Date.now(), coach, { mailer: { send } });
    await expect(call('sendInvitation', { teamId: team.id, invitees })).rejects.toThrow('SMTP');
    expect(mailedAddresses).toEqual([email]);
  });

  test('is refused while the coach’s check is pending', async () => {
    const pendingTeam = await newTeam({ coach: await createCoach({ verifyStatus: 'pending' }) });
    await expectRefusal('pro-unverified', invite(pendingTeam, email));
  });
});

describe('accepting', () => {
  test('the preview gives a signed-out visitor the invited address', async () => {
    const token = await invite(team, email);
    const preview = await callWith(null)('previewInvitation', { token });
    expect(preview).toMatchObject({ email, teamName: 'Maple Foxes', coachName: 'Casey Reed' });
  });

  test('activates the named player and keeps the jersey', async () => {
    const playerId = await addNamedPlayer(team);
    const token = await invite(team, email, { playerIds: [playerId] });
    await acceptAs(parent, token, { childId, playerId });
    expect(await readRoster(team)).toMatchObject([
      { id: playerId, childId, status: 'active', jersey: '8', guardianIds: [parent.uid] },
    ]);
  });

  test('keeps a named player whose id is the child’s default entry id', async () => {
    const playerId = `${team.id}_${childId}`;
    await addNamedPlayer(team, { playerId });
    const token = await invite(team, email, { playerIds: [playerId] });
    await acceptAs(parent, token, { childId, playerId });
    expect(await readRoster(team)).toMatchObject([{ id: playerId, status: 'active' }]);
  });

  test('notifies the coach once when the call is repeated', async () => {
    const token = await invite(team, email);
    await acceptAs(parent, token, { childId });
    await acceptAs(parent, token, { childId });
    expect(await readNoticeTitles(coach, `/team/${team.id}`)).toEqual(['Robin joined Maple Foxes']);
  });

  test('is refused for another family’s child', async () => {
    const token = await invite(team, email);
    await expectRefusal('not-found', acceptAs(parent, token, { childId: otherChildId }));
  });

  test('admits one of two families who use a link concurrently', async () => {
    const token = await invite(team, email);
    await Promise.allSettled([
      acceptAs(parent, token, { childId }),
      acceptAs(otherParent, token, { childId: otherChildId }),
    ]);
    expect((await readStored('teams', team.id)).childIds).toHaveLength(1);
  });
});

describe('unusable links', () => {
  test('a used link is refused', async () => {
    const token = await invite(team, email);
    await acceptAs(parent, token, { childId });
    await expectRefusal('invitation-used', acceptAs(otherParent, token, { childId: otherChildId }));
  });

  test('a removed family cannot rejoin with its used link', async () => {
    const token = await invite(team, email);
    await acceptAs(parent, token, { childId });
    await removeFromTeam(team, childId);
    await expectRefusal('invitation-used', acceptAs(parent, token, { childId }));
  });

  test('removing a player revokes the link sent to their second address', async () => {
    const playerId = await addNamedPlayer(team);
    const firstToken = await invite(team, email, { playerIds: [playerId] });
    const secondToken = await invite(team, freshEmail(), { playerIds: [playerId] });
    await acceptAs(parent, firstToken, { childId, playerId });
    await coach.call('removePlayer', { teamId: team.id, playerId });
    await expectRefusal('invitation-revoked', acceptAs(parent, secondToken, { childId }));
  });

  test('a link expires exactly 14 days after it is sent', async () => {
    const sentAt = Date.now();
    const token = freshToken();
    await callAt(sentAt, coach)('sendInvitation', {
      teamId: team.id,
      invitees: [{ email, token }],
    });
    const acceptAt = (now) =>
      callAt(now, parent)('acceptInvitation', { token, children: [{ childId }] });
    await expectRefusal('invitation-expired', acceptAt(sentAt + 14 * dayMs));
    await expect(acceptAt(sentAt + 14 * dayMs - 1)).resolves.toEqual({ teamId: team.id });
  });

  test('the job records an expiry', async () => {
    await invite(team, email);
    const { invitationId } = await readInvitationKey();
    await runJob('expireInvitations', Date.now() + 15 * dayMs, [invitationId]);
    expect(await readInvitations(team)).toMatchObject([{ status: 'expired' }]);
  });

  test('a revoked link gives neither a preview nor a roster entry', async () => {
    const token = await invite(team, email);
    await coach.call('revokeInvitation', await readInvitationKey());
    await expectRefusal('invitation-revoked', parent.call('previewInvitation', { token }));
    await expectRefusal('invitation-revoked', acceptAs(parent, token, { childId }));
  });

  test('revoking deletes the address', async () => {
    await invite(team, email);
    const key = await readInvitationKey();
    await coach.call('revokeInvitation', key);
    expect((await readStored('invitations', key.invitationId)).email).toBe('');
  });

  test('resending replaces the old link', async () => {
    const oldToken = await invite(team, email);
    const newToken = freshToken();
    await coach.call('resendInvitation', { ...(await readInvitationKey()), token: newToken });
    await expectRefusal('invitation-unknown', acceptAs(parent, oldToken, { childId }));
    await expect(acceptAs(parent, newToken, { childId })).resolves.toEqual({ teamId: team.id });
  });
});

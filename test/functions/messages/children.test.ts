import { getAnnouncementsId } from '../../../data/messages/ids';
import { expectRefusal, readStored, waitUntil } from '../../support/backend';
import { addGuardian } from '../../support/family';
import {
  readConversation,
  readMessageBodies,
  readThreadNotices,
  readUnreadIds,
  startConversation,
  writeBlock,
  writeMessage,
} from '../../support/messages';
import { newChildLogin } from '../../support/people';
import { newFamilyOn, newTeam, removeFromTeam } from '../../support/teams';

const allPermissions = { announcements: true, msgTeammates: true, msgCoaches: true };

let team, otherTeam, robin, kai, restricted;

/** Adds a family to `targetTeam` and returns the child's login, with its `parent`. */
async function createPlayer(firstName, permissions = allPermissions, targetTeam = team) {
  const parent = await newFamilyOn(targetTeam, { children: [firstName] });
  return { ...(await newChildLogin(parent.childId, permissions)), parent };
}

const revokePermission = ({ parent, childId }, permission) =>
  parent.call('setChildPermission', { childId, permission, allowed: false });

beforeAll(async () => {
  [team, otherTeam] = await Promise.all([newTeam(), newTeam()]);
  robin = await createPlayer('Robin');
  kai = await createPlayer('Kai');
  restricted = await createPlayer('Wren', { announcements: true });
});

describe('who a child can reach', () => {
  test('contacts are the coach and teammates with the permission', async () => {
    const contacts = await robin.call('listContacts', {});
    expect(contacts.map(({ id }) => id)).toEqual([team.coach.uid, kai.uid]);
  });

  test('a conversation with the coach includes the guardian', async () => {
    const { memberIds } = await readConversation(await startConversation(robin, team.coach));
    expect(new Set(memberIds)).toEqual(new Set([robin.uid, robin.parent.uid, team.coach.uid]));
  });

  test('a conversation between teammates includes both guardians', async () => {
    const { memberIds } = await readConversation(await startConversation(robin, kai));
    expect(new Set(memberIds)).toEqual(
      new Set([robin.uid, robin.parent.uid, kai.uid, kai.parent.uid]),
    );
  });

  test('without msgCoaches, neither the child nor the coach can start one', async () => {
    await expectRefusal('not-allowed', startConversation(restricted, team.coach));
    await expectRefusal('not-found', startConversation(team.coach, restricted));
  });

  test('both teammates need msgTeammates', async () => {
    await expectRefusal('not-allowed', startConversation(restricted, robin));
    await expectRefusal('not-allowed', startConversation(robin, restricted));
  });

  test('a child and another team’s coach cannot reach each other', async () => {
    await expectRefusal('not-allowed', startConversation(robin, otherTeam.coach));
    await expectRefusal('not-found', startConversation(otherTeam.coach, robin));
  });

  test('a child and a teammate’s parent cannot reach each other', async () => {
    await expectRefusal('not-allowed', startConversation(robin, kai.parent));
    await expectRefusal('not-found', startConversation(kai.parent, robin));
  });
});

describe('changes to a child who has messaged the coach', () => {
  let child, parent, childId, coach, conversationId;

  beforeEach(async () => {
    child = await createPlayer('Juniper', allPermissions, otherTeam);
    ({ parent, childId } = child);
    coach = otherTeam.coach;
    conversationId = await startConversation(child, coach);
  });

  test('revoking msgCoaches removes the child and closes the conversation', async () => {
    await revokePermission(child, 'msgCoaches');
    expect(await readConversation(conversationId)).toMatchObject({
      memberIds: [parent.uid, coach.uid],
      closedReason: 'ended',
    });
  });

  test('revoking announcements deletes the child’s unread entries and notices', async () => {
    const announcementsId = getAnnouncementsId(otherTeam.id);
    await waitUntil(async () =>
      expect((await readConversation(announcementsId)).memberIds).toContain(child.uid),
    );
    await writeMessage(announcementsId, coach, 'Bring water');
    await waitUntil(async () =>
      expect(await readThreadNotices(child, announcementsId)).toHaveLength(1),
    );
    await revokePermission(child, 'announcements');
    await waitUntil(async () => {
      expect(await readUnreadIds(child, announcementsId)).toEqual([]);
      expect(await readThreadNotices(child, announcementsId)).toEqual([]);
    });
  });

  test('membership follows the child’s guardians', async () => {
    const guardian = await addGuardian(parent, [childId]);
    await waitUntil(async () =>
      expect((await readConversation(conversationId)).memberIds).toContain(guardian.uid),
    );
    await parent.call('removeGuardian', { childId, guardianId: guardian.uid });
    expect((await readConversation(conversationId)).memberIds).not.toContain(guardian.uid);
  });

  test('removal from the team removes the coach and closes the conversation', async () => {
    await removeFromTeam(otherTeam, childId);
    expect(await readConversation(conversationId)).toMatchObject({
      memberIds: [child.uid, parent.uid],
      closedReason: 'ended',
    });
  });

  test('a new login replaces the old one in the conversation', async () => {
    await parent.call('signOutChild', { childId, loginUserId: child.uid });
    const { loginUserId } = await readStored('children', childId);
    expect((await readConversation(conversationId)).memberIds).toEqual([
      loginUserId,
      parent.uid,
      coach.uid,
    ]);
  });

  test('a guardian who blocks the coach closes the conversation', async () => {
    await writeBlock(parent, coach);
    await waitUntil(async () =>
      expect((await readConversation(conversationId)).closedReason).toBe('blocked'),
    );
  });

  test('erasing the child deletes the conversation and its messages', async () => {
    await writeMessage(conversationId, child, 'Hello coach');
    await parent.call('eraseChild', { childId });
    expect(await readConversation(conversationId)).toBeUndefined();
    expect(await readMessageBodies(conversationId)).toEqual([]);
  });
});

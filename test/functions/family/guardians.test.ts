import { readMail } from '../../../dev/functions/mailbox';
import { dayMs } from '../../../domain/time';
import { digest } from '../../../functions/core/digest';
import { auth, ref } from '../../../functions/core/store';
import { callAt, expectRefusal, readStored, runJob, waitUntil } from '../../support/backend';
import { addGuardian, inviteGuardian } from '../../support/family';
import { addChild, callWith, freshEmail, newParent } from '../../support/people';

let parent, invitee, stranger, childId, token;

beforeAll(async () => {
  [invitee, stranger] = await Promise.all([newParent({ name: 'Sam Lee' }), newParent()]);
});

beforeEach(async () => {
  parent = await newParent();
  childId = await addChild(parent);
  token = await inviteGuardian(parent, invitee.email, [childId]);
});

const acceptAs = (person) => person.call('acceptGuardianInvitation', { token });
const removeAs = (person, guardian) =>
  person.call('removeGuardian', { childId, guardianId: guardian.uid });
const readGuardianIds = async (id) => (await readStored('children', id)).guardianIds;

describe('an invitation', () => {
  test('is mailed once when the call is repeated', async () => {
    await parent.call('inviteGuardian', { token, email: invitee.email, childIds: [childId] });
    const mails = await readMail(invitee.email);
    expect(mails.filter(({ text }) => text.endsWith(`/guardian/${token}`))).toHaveLength(1);
  });

  test('is refused when its token is reused for another address', () => {
    const input = { token, email: freshEmail(), childIds: [childId] };
    return expectRefusal('already-sent', parent.call('inviteGuardian', input));
  });

  test('can be previewed while signed out', async () => {
    expect(await callWith(null)('previewGuardianInvitation', { token })).toEqual({
      status: 'open',
      parentName: 'Pat Lee',
      childNames: ['Robin'],
      email: invitee.email,
    });
  });

  test('grants only the chosen children', async () => {
    const siblingId = await addChild(parent, { firstName: 'Jules' });
    await acceptAs(invitee);
    expect(await readGuardianIds(childId)).toEqual([parent.uid, invitee.uid]);
    expect(await readGuardianIds(siblingId)).toEqual([parent.uid]);
  });

  test('adds the guardian once when accepted twice', async () => {
    await acceptAs(invitee);
    await acceptAs(invitee);
    expect(await readGuardianIds(childId)).toEqual([parent.uid, invitee.uid]);
  });

  test('cannot be used by a second person', async () => {
    await acceptAs(invitee);
    await expectRefusal('invitation-used', acceptAs(stranger));
  });

  test('expires after 14 days', async () => {
    const call = callAt(Date.now() + 14 * dayMs, invitee);
    await expectRefusal('invitation-expired', call('acceptGuardianInvitation', { token }));
  });

  test('is deleted by clearGuardianInvitations after it expires', async () => {
    await runJob('clearGuardianInvitations', Date.now() + 15 * dayMs, [digest(token)]);
    await expectRefusal('invitation-withdrawn', acceptAs(invitee));
  });

  test('stops working when the parent revokes it', async () => {
    await parent.call('revokeGuardianInvitation', { invitationId: digest(token) });
    await expectRefusal('invitation-withdrawn', acceptAs(invitee));
  });

  test('cannot be revoked by another user', () =>
    expectRefusal(
      'not-found',
      stranger.call('revokeGuardianInvitation', { invitationId: digest(token) }),
    ));

  test('cannot be sent by a guardian who is not the owning parent', async () => {
    await acceptAs(invitee);
    await expectRefusal('not-allowed', inviteGuardian(invitee, freshEmail(), [childId]));
  });

  test('is refused once the child has four guardians', async () => {
    for (let index = 0; index < 3; index++) await addGuardian(parent, [childId]);
    await expectRefusal('too-many-guardians', acceptAs(invitee));
  });
});

describe('removeGuardian', () => {
  beforeEach(() => acceptAs(invitee));

  test('lets a guardian remove themselves', async () => {
    await removeAs(invitee, invitee);
    expect(await readGuardianIds(childId)).toEqual([parent.uid]);
  });

  test('refuses a guardian who removes someone else', () =>
    expectRefusal('not-allowed', removeAs(invitee, parent)));

  test('refuses to remove the owning parent', () =>
    expectRefusal('not-allowed', removeAs(parent, parent)));

  test('keeps unused links when it refuses', async () => {
    const sharedEmail = freshEmail();
    await ref('users', parent.uid).update({ knownEmails: [sharedEmail] });
    token = await inviteGuardian(parent, sharedEmail, [childId]);
    await expectRefusal('not-allowed', removeAs(parent, parent));
    expect(await readStored('guardianInvitations', digest(token))).toBeDefined();
  });

  test('does not reopen the accepted link', async () => {
    await removeAs(parent, invitee);
    await expectRefusal('invitation-used', acceptAs(invitee));
  });

  test('revokes unused links to an invited address that is not the account’s', async () => {
    const workEmail = freshEmail();
    token = await inviteGuardian(parent, workEmail, [childId]);
    await acceptAs(stranger);
    token = await inviteGuardian(parent, workEmail, [childId]);
    await removeAs(parent, stranger);
    await expectRefusal('invitation-withdrawn', acceptAs(stranger));
  });

  test('revokes unused links to the account’s previous address', async () => {
    const guardian = await newParent();
    token = await inviteGuardian(parent, freshEmail(), [childId]);
    await acceptAs(guardian);
    token = await inviteGuardian(parent, guardian.email, [childId]);
    await auth.updateUser(guardian.uid, { email: freshEmail() });
    await removeAs(parent, guardian);
    await expectRefusal('invitation-withdrawn', acceptAs(guardian));
  });

  test('revokes the guardian’s unused links', async () => {
    token = await inviteGuardian(parent, invitee.email, [childId]);
    await removeAs(parent, invitee);
    await expectRefusal('invitation-withdrawn', acceptAs(invitee));
  });
});

test('a guardian’s new name is copied to the child', async () => {
  await ref('users', parent.uid).update({ name: 'Pat Leigh' });
  await waitUntil(async () => {
    const { guardianNames } = await readStored('children', childId);
    expect(guardianNames).toEqual({ [parent.uid]: 'Pat Leigh' });
  });
});

import { noPermissions } from '../../../data/family/records';
import { noticeVersion } from '../../../data/family/texts';
import { readMail } from '../../../dev/functions/mailbox';
import { devServices } from '../../../dev/functions/services';
import { minuteMs } from '../../../domain/time';
import { handlers } from '../../../functions/areas';
import { callAt, expectRefusal, readStored, runJob } from '../../support/backend';
import { addGuardian, createChildLogin, requestSignInCode } from '../../support/family';
import { addChild, freshId, newParent } from '../../support/people';

async function createFamilyWithLogin() {
  const parent = await newParent();
  const childId = await addChild(parent);
  return { parent, childId, loginUserId: await createChildLogin(parent, childId) };
}

function signInWithCode(code, { minutesFromNow = 0, address = freshId() } = {}) {
  const now = new Date(Date.now() + minutesFromNow * minuteMs);
  return handlers.signInChild({ now, services: devServices, signIn: null, address }, { code });
}

const decodeUid = (jwt) => JSON.parse(Buffer.from(jwt.split('.')[1], 'base64url').toString()).uid;

const callAsLogin = (uid) => callAt(Date.now(), { uid, email: '' })('listContacts', {});

describe('createChildLogin', () => {
  let parent;
  beforeAll(async () => {
    parent = await newParent();
  });

  test('creates a child user with every permission off', async () => {
    const childId = await addChild(parent, { age: 7 });
    const loginUserId = await createChildLogin(parent, childId);
    expect(await readStored('users', loginUserId)).toMatchObject({
      role: 'child',
      child: { childId, permissions: noPermissions },
    });
  });

  test('records who consented and to which notice version', async () => {
    const childId = await addChild(parent);
    await createChildLogin(parent, childId);
    const { consent } = await readStored('children', childId);
    expect(consent).toMatchObject({ parentId: parent.uid, noticeVersion });
  });

  test('refuses without consent', async () => {
    const childId = await addChild(parent);
    await expectRefusal(
      'invalid-input',
      parent.call('createChildLogin', { childId, consented: false }),
    );
  });

  test.each([5, 14])('refuses a child aged %d', async (age) => {
    await expectRefusal('login-age', createChildLogin(parent, await addChild(parent, { age })));
  });

  test('keeps the existing login when repeated', async () => {
    const childId = await addChild(parent);
    const loginUserId = await createChildLogin(parent, childId);
    expect(await createChildLogin(parent, childId)).toBe(loginUserId);
  });

  test('refuses when no mail service is configured', async () => {
    const input = { childId: await addChild(parent), consented: true };
    await expectRefusal(
      'service-unavailable',
      callAt(Date.now(), parent, {})('createChildLogin', input),
    );
  });
});

describe('sign-in codes', () => {
  let parent, childId, loginUserId;
  beforeAll(async () => {
    ({ parent, childId, loginUserId } = await createFamilyWithLogin());
  });

  test('a mailed code returns a custom token for the login', async () => {
    const code = await requestSignInCode(parent, childId);
    const { customToken } = await signInWithCode(code, { minutesFromNow: 28 });
    expect(decodeUid(customToken)).toBe(loginUserId);
  });

  test('a code is not stored in plain text', async () => {
    const code = await requestSignInCode(parent, childId);
    const storedJson = JSON.stringify(await readStored('childCodes', childId));
    expect(storedJson).not.toMatch(new RegExp(code.replaceAll('-', '-?')));
  });

  test('a code works only once', async () => {
    const code = await requestSignInCode(parent, childId);
    await signInWithCode(code);
    await expectRefusal('wrong-code', signInWithCode(code));
  });

  test('a code expires after 30 minutes', async () => {
    const code = await requestSignInCode(parent, childId);
    await expectRefusal('wrong-code', signInWithCode(code, { minutesFromNow: 30 }));
  });

  test('a new code invalidates the previous one', async () => {
    const previousCode = await requestSignInCode(parent, childId);
    await requestSignInCode(parent, childId);
    await expectRefusal('wrong-code', signInWithCode(previousCode));
  });

  test('a repeated requestId sends one mail', async () => {
    const initialMailCount = (await readMail(parent.email)).length;
    const input = { childId, requestId: freshId() };
    await parent.call('mailChildCode', input);
    await parent.call('mailChildCode', input);
    expect(await readMail(parent.email)).toHaveLength(initialMailCount + 1);
  });

  test('a request whose mail failed sends it on retry', async () => {
    const send = vi.fn().mockRejectedValueOnce(new Error('SMTP timeout'));
    const call = callAt(Date.now(), parent, { mailer: { send } });
    const input = { childId, requestId: freshId() };
    await expect(call('mailChildCode', input)).rejects.toThrow('SMTP timeout');
    await call('mailChildCode', input);
    expect(send).toHaveBeenCalledTimes(2);
  });

  test('an address is refused after 30 attempts, even with the correct code', async () => {
    const address = freshId();
    for (let attempt = 0; attempt < 30; attempt++) {
      await expectRefusal('wrong-code', signInWithCode('AAA-AAA-AAA', { address }));
    }
    const code = await requestSignInCode(parent, childId);
    await expectRefusal('rate-limited', signInWithCode(code, { address }));
  });

  test('clearChildCodes deletes an expired code', async () => {
    await requestSignInCode(parent, childId);
    await runJob('clearChildCodes', Date.now() + 31 * minuteMs, [childId]);
    expect(await readStored('childCodes', childId)).toBeUndefined();
  });
});

describe('signOutChild', () => {
  let parent, childId, loginUserId, unusedCode;
  beforeAll(async () => {
    ({ parent, childId, loginUserId } = await createFamilyWithLogin());
    await parent.call('setChildPermission', { childId, permission: 'calendar', allowed: true });
    unusedCode = await requestSignInCode(parent, childId);
    await parent.call('signOutChild', { childId, loginUserId });
  });

  test('refuses calls made with the old uid', () =>
    expectRefusal('signed-out', callAsLogin(loginUserId)));

  test('invalidates an unused code', () => expectRefusal('wrong-code', signInWithCode(unusedCode)));

  test('keeps the permissions for the next sign-in', async () => {
    const { customToken } = await signInWithCode(await requestSignInCode(parent, childId));
    const login = await readStored('users', decodeUid(customToken));
    expect(login.child.permissions).toEqual({ ...noPermissions, calendar: true });
  });

  test('does not revoke the new uid when repeated', async () => {
    const expectedChild = await readStored('children', childId);
    await parent.call('signOutChild', { childId, loginUserId });
    expect(await readStored('children', childId)).toEqual(expectedChild);
  });
});

describe('removeChildLogin', () => {
  let parent, childId, loginUserId;
  beforeAll(async () => {
    ({ parent, childId, loginUserId } = await createFamilyWithLogin());
    await parent.call('setChildPermission', { childId, permission: 'media', allowed: true });
    await parent.call('removeChildLogin', { childId });
  });

  test('refuses calls made with the removed uid', () =>
    expectRefusal('signed-out', callAsLogin(loginUserId)));

  test('clears the consent and the permissions', async () => {
    expect(await readStored('children', childId)).toMatchObject({
      loginUserId: null,
      consent: null,
      permissions: noPermissions,
    });
  });
});

describe('a guardian who is not the owning parent', () => {
  let guardian, childId, loginUserId;
  beforeAll(async () => {
    const family = await createFamilyWithLogin();
    ({ childId, loginUserId } = family);
    guardian = await addGuardian(family.parent, [childId]);
  });

  test.each([
    ['createChildLogin', { consented: true }],
    ['mailChildCode', { requestId: 'request' }],
    ['setChildPermission', { permission: 'calendar', allowed: true }],
    ['signOutChild', {}],
    ['removeChildLogin', {}],
    ['exportData', {}],
    ['eraseChild', {}],
  ])('is refused %s', (name, input) =>
    expectRefusal('not-allowed', guardian.call(name, { childId, loginUserId, ...input })),
  );
});

/** Fresh people for one test. Tests share the emulators and never clear them, so each makes its own. */
import '../../dev/emulatorEnv';
import { randomUUID } from 'node:crypto';
import { noPermissions } from '../../data/family/records';
import { Refusal } from '../../data/refusal';
import { actAs } from '../../dev/actAs';
import { readMail } from '../../dev/functions/mailbox';
import { authUrl, functionsUrl } from '../../dev/project';
import { newUser } from '../../functions/account/newUser';
import { auth, ref } from '../../functions/core/store';
import { propagatePro } from '../../functions/propagate';

export const password = 'correct-horse';
export const freshId = () => randomUUID().replaceAll('-', '').slice(0, 20);
export const freshEmail = () => `${freshId().slice(0, 10)}@example.com`;

async function post(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!text.startsWith('{'))
    throw new Error(`${url} answered ${response.status}: ${text.slice(0, 200)}`);
  return JSON.parse(text);
}

const authRequest = (action, body) =>
  post(`${authUrl}/identitytoolkit.googleapis.com/v1/accounts:${action}?key=emulator`, {
    ...body,
    returnSecureToken: true,
  });

/** Calls through the Functions emulator. A refusal rejects with its `reason`, `field` and `message`. */
export const callWith = (token) => async (name, data) => {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const { result, error } = await post(`${functionsUrl}/${name}`, { data }, headers);
  if (error)
    throw new Refusal(error.details?.reason ?? error.status, error.message, error.details?.field);
  if (result === undefined) throw new Error(`The reply to ${name} has no result or error.`);
  return result;
};

const copyAsJson = (value) => JSON.parse(JSON.stringify(value ?? null));

/**
 * Runs handlers in this process, on the Auth and Firestore emulators. The Functions emulator runs
 * one request at a time, so test setup sent through it delays every trigger and browser call.
 */
const createInProcessCaller = (uid, email) => async (name, data) =>
  copyAsJson(await actAs(uid, { email })(name, copyAsJson(data)));

/** A sign-in with no profile yet. */
export async function newSignIn(email = freshEmail()) {
  const { localId, idToken } = await authRequest('signUp', { email, password });
  return { uid: localId, email, call: callWith(idToken) };
}

/** Opens the newest link that Firebase Auth has mailed to `email`. */
export async function openMailedLink(email) {
  const [mail] = await readMail(email);
  await fetch(mail.text);
}

export async function newParent(profile = {}) {
  const person = await newSignIn(profile.email);
  const given = { role: 'parent', name: 'Pat Lee', zip: '78613', sports: ['soccer'], ...profile };
  const call = createInProcessCaller(person.uid, person.email);
  await call('completeProfile', given);
  return { ...person, name: given.name, call, callOverHttp: person.call };
}

export async function newAdmin() {
  const person = await newSignIn();
  const name = 'Avery Stone';
  await ref('users', person.uid).create(
    newUser({ id: person.uid, role: 'admin', name, createdAt: new Date() }),
  );
  return {
    ...person,
    name,
    call: createInProcessCaller(person.uid, person.email),
    callOverHttp: person.call,
  };
}

/** A trainer, coach or media pro who has been through onboarding, and is clear unless told otherwise. */
export async function newPro(role, { verifyStatus = 'clear', ...profile } = {}) {
  const paymentMethods = {
    card: true,
    venmo: 'jo-park',
    cashapp: 'jopark',
    zelle: 'jo@example.com',
    checkPayee: 'Jo Park',
  };
  const pro = await newParent({
    role,
    name: 'Jo Park',
    bio: 'Ten years with young players.',
    ratesCents: 6000,
    paymentMethods,
    ...profile,
  });
  // One write instead of the three verification calls, since each write fires a trigger.
  const now = new Date();
  await ref('proProfiles', pro.uid).update({
    onboarded: true,
    verifyStatus,
    checkConsent:
      verifyStatus === 'not_started' ? null : { legalName: pro.name, email: pro.email, at: now },
    verifiedAt: verifyStatus === 'clear' ? now : null,
    rejectionReason: verifyStatus === 'rejected' ? 'See the report.' : null,
  });
  await propagatePro({ now, services: {} }, pro.uid);
  return pro;
}

export async function decideCheck(pro, decision) {
  const admin = await newAdmin();
  const checkResult = decision === 'approve' ? 'clear' : 'records';
  await admin.call('decideVerification', {
    proId: pro.uid,
    decision,
    checkResult,
    reason: 'See the report.',
  });
}

export const endTrial = (pro) =>
  ref('proProfiles', pro.uid).update({ trialEndsAt: new Date(Date.now() - 86_400_000) });

/** Gives the child's id. */
export async function addChild(parent, { firstName = 'Robin', age = 9, sports = ['soccer'] } = {}) {
  const birthYear = new Date().getUTCFullYear() - age;
  return (await parent.call('addChild', { firstName, birthYear, sports })).childId;
}

/** A child's login, written directly: for tests of what a child may do, not of how they get one. */
export async function newChildLogin(childId, allowed = {}) {
  const uid = freshId();
  const permissions = { ...noPermissions, ...allowed };
  const name = (await ref('children', childId).get()).data().firstName;
  await ref('users', uid).create(
    newUser({
      id: uid,
      role: 'child',
      name,
      child: { childId, permissions },
      createdAt: new Date(),
    }),
  );
  await ref('children', childId).update({ loginUserId: uid, permissions });
  const { idToken } = await signInWithoutPassword(uid);
  return {
    uid,
    childId,
    name,
    email: '',
    call: createInProcessCaller(uid, ''),
    callOverHttp: callWith(idToken),
  };
}

export const signInWithoutPassword = async (uid) =>
  authRequest('signInWithCustomToken', { token: await auth.createCustomToken(uid) });

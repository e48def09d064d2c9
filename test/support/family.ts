/** Guardians, child logins and consent for tests, created through the server's calls. */
import '../../dev/emulatorEnv';
import { readMail } from '../../dev/functions/mailbox';
import { moneyDevActions } from '../../dev/functions/money';
import { read, ref } from '../../functions/core/store';
import { freshId, newParent } from './people';
import { freshToken } from './teams';

/** Returns the token of the invitation's link. */
export async function inviteGuardian(parent, email, childIds) {
  const token = freshToken();
  await parent.call('inviteGuardian', { token, email, childIds });
  return token;
}

/** Creates a parent account, makes it a guardian of `childIds`, and returns it. */
export async function addGuardian(parent, childIds, profile = {}) {
  const guardian = await newParent({ name: 'Sam Lee', ...profile });
  const token = await inviteGuardian(parent, guardian.email, childIds);
  await guardian.call('acceptGuardianInvitation', { token });
  return guardian;
}

/** Returns the uid of the new login. */
export async function createChildLogin(parent, childId) {
  await parent.call('createChildLogin', { childId, consented: true });
  return (await read(ref('children', childId))).loginUserId;
}

/** Returns the sign-in code in the newest mail to `parent`. */
export async function readSignInCode(parent) {
  const [mail] = await readMail(parent.email);
  return mail.text.match(/[A-Z0-9]{3}-[A-Z0-9]{3}-[A-Z0-9]{3}/)[0];
}

export async function requestSignInCode(parent, childId) {
  await parent.call('mailChildCode', { childId, requestId: freshId() });
  return readSignInCode(parent);
}

export async function confirmConsent(parent) {
  const cardCheckId = await moneyDevActions.approveCardCheck(parent.uid);
  await parent.call('confirmConsentByCard', { cardCheckId });
}

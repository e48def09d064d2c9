/** The rules of a child's login. */
import {
  noPermissions,
  type Child,
  type ChildPermission,
  type ConsentCheck,
} from '../../data/family/records';
import { ageOf } from './age';

const minLoginAge = 6;
const maxLoginAge = 13;

export const loginAgeMessage = `Logins are for ages ${minLoginAge} to ${maxLoginAge}.`;

/** Applies only to creating a login: an existing one keeps working at any age. */
export function isLoginAge(birthYear: number, now: Date): boolean {
  const age = ageOf(birthYear, now);
  return age >= minLoginAge && age <= maxLoginAge;
}

/** Chat discloses a child's information, for which COPPA accepts no email-only consent. */
export function requiresConsentCheck(
  permission: ChildPermission,
  check: Pick<ConsentCheck, 'status'> | null | undefined,
): boolean {
  const isMessaging = permission === 'msgTeammates' || permission === 'msgCoaches';
  return isMessaging && check?.status !== 'confirmed';
}

/** Returns every uid that the child has had, with the current one last. */
export function getLoginIds(child: Pick<Child, 'loginUserId' | 'pastLoginIds'>): string[] {
  return child.loginUserId ? [...child.pastLoginIds, child.loginUserId] : child.pastLoginIds;
}

/** Returns the fields to write to `child` when its login is removed. */
export const buildLoginReset = (child: Child) => ({
  loginUserId: null,
  pastLoginIds: getLoginIds(child),
  permissions: noPermissions,
  consent: null,
});

import { noPermissions } from '../../../data/family/records';
import { getDevMediaUrl } from '../../../dev/mediaUrl';
import { adults, everyone, guardians, ownChild } from '../actors';
import { getToken } from '../fixture/context';
import { childFields } from '../fixture/people';

export const defaultPro = 'coach';

const childId = 'child';
const token = getToken('invited-guardian');
const raisedPermissions = { ...noPermissions, calendar: true, media: true };

export const collectionRows = [
  { path: 'children/child', read: guardians },
  {
    path: 'users/{childLogin}',
    get: [...ownChild, 'suspendedChildLogin', 'deletedChildLogin', 'admin'],
    changes: { child: { childId, permissions: raisedPermissions } },
  },
  { path: 'childCodes/child' },
  { path: 'consentChecks/owner', read: ['owner', 'admin'] },
  { path: 'guardianInvitations/{guardianInvitation}', read: ['owner'] },
];

export const callRows = [
  { name: 'addChild', input: { ...childFields, childId: 'new' }, allowed: adults },
  {
    name: 'addChild',
    variant: 'with a taken id',
    input: { ...childFields, childId },
    allowed: ['owner'],
  },
  { name: 'updateChild', input: { ...childFields, childId, sports: ['golf'] }, allowed: ['owner'] },
  { name: 'createChildLogin', input: { childId: 'sibling', consented: true }, allowed: ['owner'] },
  { name: 'mailChildCode', input: { childId, requestId: 'second' }, allowed: ['owner'] },
  {
    name: 'setChildPermission',
    input: { childId, permission: 'calendar', allowed: false },
    allowed: ['owner'],
  },
  {
    name: 'signOutChild',
    input: ({ ids }) => ({ childId, loginUserId: ids.childLogin }),
    allowed: ['owner'],
  },
  { name: 'removeChildLogin', input: { childId }, allowed: ['owner'] },
  {
    name: 'confirmConsentByCard',
    input: ({ ids }) => ({ cardCheckId: ids.cardCheck }),
    allowed: ['owner'],
  },
  {
    name: 'submitConsentForm',
    input: { formUrl: getDevMediaUrl('new.jpg'), rejectionCount: 0 },
    allowed: adults,
  },
  {
    name: 'decideConsentForm',
    input: { parentId: 'owner', decision: 'approve' },
    allowed: ['admin'],
  },
  {
    name: 'inviteGuardian',
    input: { email: 'new@example.com', token: getToken('new'), childIds: [childId] },
    allowed: ['owner'],
  },
  {
    name: 'revokeGuardianInvitation',
    input: ({ ids }) => ({ invitationId: ids.guardianInvitation }),
    allowed: ['owner'],
  },
  { name: 'removeGuardian', input: { childId, guardianId: 'guardian' }, allowed: guardians },
  {
    name: 'removeGuardian',
    variant: 'who owns the child',
    input: { childId, guardianId: 'owner' },
    allowed: [],
  },

  // For these calls, the code or token is the credential.
  {
    name: 'signInChild',
    input: ({ ids }) => ({ code: ids.signInCode }),
    refusalOnRepeat: 'wrong-code',
    allowed: everyone.filter((name) => name !== 'deletedChildLogin'),
  },
  {
    name: 'signInChild',
    variant: 'with a wrong code',
    input: { code: 'AAA-AAA-AAA' },
    allowed: [],
  },
  { name: 'previewGuardianInvitation', input: { token }, allowed: everyone },
  {
    name: 'acceptGuardianInvitation',
    input: { token },
    allowed: adults.filter((name) => name !== 'owner'),
  },
  {
    name: 'acceptGuardianInvitation',
    variant: 'with a used token',
    input: { token: getToken('guardian') },
    skipped: ['guardian'],
    allowed: [],
  },
];

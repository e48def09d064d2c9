import { activePros, adults, guardians, teamStaff } from '../actors';
import { profileFields } from '../fixture/people';

export const defaultPro = 'trainer';

// The app reads a user's own documents to learn that the account is suspended or deleted.
const proInEveryState = [...activePros, 'suspendedPro', 'deletedPro'];

const user = { path: 'users/owner', get: ['owner', 'suspendedOwner', 'deletedOwner', 'admin'] };
const proProfile = { path: 'proProfiles/trainer', read: [...proInEveryState, 'admin'] };

export const collectionRows = [
  { ...user, changes: { name: 'Pat Leigh' }, update: ['owner'] },
  { ...user, variant: 'role', changes: { role: 'admin' } },
  { ...user, variant: 'messagingPausedUntil', changes: { messagingPausedUntil: new Date(0) } },
  { ...proProfile, changes: { bio: 'Updated.' }, update: activePros },
  { ...proProfile, variant: 'subStatus', changes: { subStatus: 'active' } },
  { ...proProfile, variant: 'planEndsAt', changes: { planEndsAt: new Date('2099-01-01') } },
  {
    ...proProfile,
    variant: 'verifyStatus',
    changes: { verifyStatus: 'clear' },
    skipped: ['clearPro', 'lapsedPro'],
  },
  { ...proProfile, variant: 'ratingAvg', changes: { ratingAvg: 5 } },
  { path: 'rateLimits/owner' },
  { path: 'tasks/empty' },
  { path: 'childErasures/erased' },
  { path: 'erasedChildren/erased', changes: { isErased: false } },
  { path: 'reports/{report}', read: ['admin'] },
  { path: 'adminDecisions/{adminDecision}', read: ['admin'] },
];

export const callRows = [
  { name: 'completeProfile', input: { ...profileFields, role: 'parent' }, allowed: ['newcomer'] },
  {
    name: 'completeProfile',
    variant: 'as admin',
    input: { ...profileFields, role: 'admin' },
    allowed: [],
  },
  {
    name: 'requestVerification',
    input: { legalName: 'Patricia Lee', authorized: true },
    allowed: ['notStartedPro', 'pendingPro'],
  },
  { name: 'exportData', input: {}, allowed: adults },
  {
    name: 'exportData',
    variant: 'of a child',
    input: { childId: 'child' },
    allowed: ['owner', 'suspendedOwner'],
  },
  { name: 'eraseChild', input: { childId: 'sibling' }, allowed: ['owner', 'suspendedOwner'] },
  {
    name: 'listManagedChildren',
    input: {},
    allowed: [...adults, 'suspendedOwner', 'suspendedPro'],
  },
  { name: 'listDeletionBlockers', input: {}, allowed: adults },
  {
    name: 'deleteAccount',
    input: {},
    refusalAfterAccessCheck: 'unsettled-invoices',
    sender: 'stranger',
    refusalOnRepeat: 'signed-out',
    allowed: adults,
  },
  {
    name: 'decideVerification',
    variant: 'reject',
    input: {
      proId: 'media',
      checkResult: 'records',
      decision: 'reject',
      reason: 'See the report.',
    },
    allowed: ['admin'],
  },
  {
    name: 'decideVerification',
    variant: 'approve',
    input: { proId: 'applicant', checkResult: 'clear', decision: 'approve' },
    allowed: ['admin'],
  },
  {
    name: 'submitReport',
    variant: 'of an invoice',
    input: { reportId: 'new', kind: 'invoice', targetId: 'open', reason: 'other' },
    allowed: guardians,
  },
  {
    name: 'submitReport',
    variant: 'of a message',
    pro: 'coach',
    input: ({ ids }) => ({
      reportId: 'new',
      kind: 'message',
      conversationId: ids.teamChat,
      targetId: 'from-owner',
      reason: 'other',
    }),
    // Any member may report. The evidence goes only to the admin.
    allowed: ['guardian', 'teammateParent', ...teamStaff, 'rejectedPro'],
  },
  {
    name: 'submitReport',
    variant: 'of a delivered file',
    pro: 'media',
    input: { reportId: 'new', kind: 'media', targetId: 'delivered', reason: 'other' },
    allowed: [...guardians, 'childWithMedia'],
  },
  {
    name: 'decideReport',
    input: ({ ids }) => ({ reportId: ids.report, outcome: 'dismissed', note: 'Not a violation.' }),
    allowed: ['admin'],
  },
  { name: 'liftSuspension', input: { userId: 'suspended-parent' }, allowed: ['admin'] },
];

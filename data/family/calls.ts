import { z } from 'zod';
import { maxChildren } from '../../domain/family/guardians';
import { normalizeCode, codeLength } from '../../domain/family/signInCode';
import { unique } from '../../domain/lists';
import { verificationDecisionLabels } from '../admin/calls';
import { replies, takes } from '../callSpec';
import { email, id, keyOf, mediaUrl, requiredText, sports, text } from '../fields';
import { permissionLabels } from './records';

export const childFields = z.object({
  firstName: requiredText(40, 'Enter a first name.'),
  birthYear: z.int('Pick a birth year.').max(9999, 'Pick a birth year.'),
  sports,
});

export const loginConsentForm = z.object({
  consented: z.boolean().refine(Boolean, 'A login can’t be created without your consent.'),
});

export const childCodeForm = z.object({
  code: text(40)
    .transform(normalizeCode)
    .refine(
      (code) => code.length === codeLength,
      `Your code has ${codeLength} letters and numbers.`,
    ),
});

export const consentDecision = z
  .object({
    decision: keyOf(verificationDecisionLabels, 'Choose approve or reject.'),
    reason: text(500).default(''),
  })
  .refine(({ decision, reason }) => decision === 'approve' || reason !== '', {
    path: ['reason'],
    error: 'Tell the parent what to fix.',
  });

export const guardianInvitationForm = z.object({
  email,
  childIds: z.array(id).min(1, 'Pick at least one child.').max(maxChildren).transform(unique),
});

export type ChildFields = z.output<typeof childFields>;
export type ConsentDecision = z.output<typeof consentDecision>;
export type GuardianInvitationFields = z.output<typeof guardianInvitationForm>;

/** What the holder of an invitation's link sees before accepting. */
export type GuardianInvitationPreview =
  | { status: 'open'; parentName: string; childNames: string[]; email: string }
  | { status: 'own' | 'accepted' | 'used' | 'expired' | 'withdrawn' };

const childInput = z.object({ childId: id });
const tokenInput = z.object({ token: text(200) });

export const familyCalls = {
  /** With a childId of the caller's choosing, a retry adds no second child. */
  addChild: replies<{ childId: string }>().takes(childFields.extend({ childId: id.optional() })),
  updateChild: takes(childFields.extend({ childId: id })),

  createChildLogin: takes(loginConsentForm.extend({ childId: id })),
  /** A new requestId mails a new code, which replaces the last. */
  mailChildCode: takes(childInput.extend({ requestId: id })),
  signInChild: replies<{ customToken: string }>().takes(childCodeForm),
  setChildPermission: takes(
    childInput.extend({
      permission: keyOf(permissionLabels, 'Pick a permission.'),
      allowed: z.boolean(),
    }),
  ),
  /** `loginUserId` is the uid to revoke, so that a retry does not revoke its replacement. */
  signOutChild: takes(childInput.extend({ loginUserId: id })),
  removeChildLogin: takes(childInput),

  confirmConsentByCard: takes(z.object({ cardCheckId: id })),
  /** `rejectionCount` is the one whose upload directory holds `formUrl`. */
  submitConsentForm: takes(
    z.object({ formUrl: mediaUrl, rejectionCount: z.int().min(0).max(1000) }),
  ),
  decideConsentForm: takes(consentDecision.safeExtend({ parentId: id })),

  inviteGuardian: takes(
    guardianInvitationForm.extend({ token: z.string().regex(/^[0-9a-f]{48}$/) }),
  ),
  revokeGuardianInvitation: takes(z.object({ invitationId: id })),
  previewGuardianInvitation: replies<GuardianInvitationPreview>().takes(tokenInput),
  acceptGuardianInvitation: replies<{ childIds: string[] }>().takes(tokenInput),
  /** The owning parent removes another guardian, or a guardian removes themselves. */
  removeGuardian: takes(childInput.extend({ guardianId: id })),
};

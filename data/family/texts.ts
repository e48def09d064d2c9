/** User-facing text shared by the server and the screens. */
import type { GuardianInvitationPreview } from './calls';

/** The date of the last change to the privacy or consent text. Recorded with each consent. */
export const noticeVersion = '2027-01-07';

export const formatConsentStatement = (parentName: string): string =>
  `I, ${parentName}, am the parent or legal guardian of the children on my Pinnie account. I consent to Pinnie collecting their messages and photos, and sharing them with the teammates and coaches that I allow. I can withdraw this consent at any time.`;

export const closedInvitationMessages: Record<
  Exclude<GuardianInvitationPreview['status'], 'open'>,
  string
> = {
  own: 'You sent this invitation. It’s waiting for the person you invited.',
  accepted: 'You’ve already accepted this invitation.',
  used: 'This invitation has already been used. Ask for a new one.',
  expired: 'This invitation has expired. Ask for a new one.',
  withdrawn: 'This invitation is no longer open. Ask for a new one.',
};

/** The text of the privacy notice. Each period is the constant that the server enforces. */
import { guardianInvitationDays } from '../../../domain/family/guardians';
import { codeLifetimeMinutes } from '../../../domain/family/signInCode';
import { invitationDays } from '../../../domain/teams/invitations';
import { noticeRetentionDays } from '../../messages/notice';

export const privacySections: Record<string, string[]> = {
  'What Pinnie collects': [
    'From adults: your name, email, ZIP code, sports and photo, and what you do here, such as bookings, invoices, messages and reviews. Pros add their rates, payment handles and the result of a background check.',
    'Pinnie never stores a card number or a Social Security number. Your phone’s location is used only to search nearby, and isn’t stored.',
  ],
  Children: [
    'A child’s profile is a first name, a birth year and sports, all given by a parent. Teams add a last initial, a jersey number, attendance, and any emergency note that a guardian writes.',
    'A child gets a login only with a parent’s consent, and can message only after we’ve confirmed that consent. Guardians are in every conversation that their child is in.',
    'A parent can review, export or erase a child’s data at any time, and withdraw consent by removing the login.',
  ],
  'Who sees it': [
    'There’s no directory of families. Pros see the families who contact, book or join them, and a team’s families see its roster. Signed-in adults can see listings, portfolios and reviews.',
    'Our safety team sees background checks, signed consent forms and whatever is reported. Google Firebase stores the data for us, and Sentry receives crash reports with no personal details.',
  ],
};

export const retentionPeriods: Record<string, string> = {
  'Your profile, listings and uploads': 'Until you delete your account.',
  'A child’s profile, messages and team records': 'Until their parent erases them.',
  'Your messages, reviews, past bookings and invoices':
    'The other side keeps them. Your name comes off when you delete your account. We don’t edit other people’s messages.',
  Notifications: `Deleted after ${noticeRetentionDays} days.`,
  'A child’s sign-in code': `Works for ${codeLifetimeMinutes} minutes. Deleted when used, or within a day of expiring.`,
  'An invitation to a guardian': `Works for ${guardianInvitationDays} days. Deleted within a day of expiring.`,
  'An invitation to a team': `Works for ${invitationDays} days. Kept until the coach withdraws it, or either of you deletes your account.`,
  'The photo of a consent form': 'Until we’ve reviewed it.',
  'Safety reports and our decisions on them':
    'Kept to protect other families. Names come off when an account is deleted or a child is erased.',
  'Copies on your phone': 'Until you sign out.',
};

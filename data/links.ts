/** The address of everything that a notice, a mail or a shared link can open. */
const paths = {
  Listing: 'listing/:listingId',
  Book: 'book/:proId',
  Booking: 'booking/:bookingId',
  WriteReview: 'review/:bookingId',
  Registration: 'registration/:registrationId',
  SignUps: 'sign-ups/:listingId',
  Thread: 'thread/:conversationId',
  Invoice: 'invoice/:invoiceId',
  Team: 'team/:teamId',
  Event: 'event/:eventId',
  Child: 'child/:childId',
  Delivery: 'delivery/:bookingId',
  Reviews: 'reviews/:proId',
  TeamInvitation: 'join/:token',
  GuardianInvitation: 'guardian/:token',
  VerificationReview: 'admin/check/:proId',
  Verification: 'verification',
  Subscription: 'subscription',
} as const;

export const linkPaths: Record<string, string> = paths;

/** The in-app path of a subject, such as `/booking/abc`. */
export const pathTo = (subject: keyof typeof paths, id = ''): string =>
  `/${paths[subject].replace(/:\w+/, encodeURIComponent(id))}`;

export const linkBase = process.env.EXPO_PUBLIC_LINK_BASE?.replace(/\/$/, '') || 'pinnie:/';

/** The full link to a subject, for mail and sharing. */
export const linkTo = (...subject: Parameters<typeof pathTo>): string =>
  linkBase + pathTo(...subject);

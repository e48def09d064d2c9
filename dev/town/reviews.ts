import { dayIn, dayMs, instantAt, later, shiftDay, weekdayOf } from '../../domain/time';
import { weekdayNames } from '../../domain/timeLabels';
import { read, ref } from '../../functions/core/store';
import { actAs } from '../actAs';
import { townZone } from './cast';
import { seedCompletedBooking } from './completedBooking';

// Each weekday and time is a slot of the trainer's weekly hours in booking.ts.
// prettier-ignore
const pastSessions = [
  { bookingId: 'past-mateo-marcus', proId: 'marcus', childId: 'mateo', weekday: 'Wednesday', time: '16:00', weeksAgo: 6 },
  { bookingId: 'past-elsa-marcus', proId: 'marcus', childId: 'elsa', weekday: 'Friday', time: '16:00', weeksAgo: 4 },
  { bookingId: 'past-maya-marcus', proId: 'marcus', childId: 'maya', weekday: 'Monday', time: '17:00', weeksAgo: 3 },
  { bookingId: 'past-leo-ines', proId: 'ines', childId: 'leo', weekday: 'Thursday', time: '15:45', weeksAgo: 3 },
  { bookingId: 'past-mateo-kenji', proId: 'kenji', childId: 'mateo', weekday: 'Friday', time: '18:00', weeksAgo: 2 },
  { bookingId: 'past-nadia-marcus', proId: 'marcus', childId: 'nadia', weekday: 'Wednesday', time: '16:00', weeksAgo: 1 },
  // This one has no review, so that Dana's Home shows the prompt.
  { bookingId: 'latest-maya-marcus', proId: 'marcus', childId: 'maya', weekday: 'Monday', time: '17:00', weeksAgo: 0 },
] as const;

// prettier-ignore
const reviews = [
  { bookingId: 'past-mateo-marcus', stars: 5, text: 'He explains the why behind every drill, and my son came home and practiced in the yard without being asked.' },
  { bookingId: 'past-elsa-marcus', stars: 4, text: 'Great with a shy kid. The field was hard to find the first time.', reply: 'Thank you! I’ve added the field number to every session. Park by the pool and you’ll see the cones.' },
  { bookingId: 'past-maya-marcus', stars: 5, text: 'One session and she was already trying things with her left foot in a game.' },
  { bookingId: 'past-leo-ines', stars: 5, text: 'Kept a seven-year-old focused for 45 minutes. We will be back.', reply: 'He was a joy to work with. See you soon!' },
  { bookingId: 'past-mateo-kenji', stars: 4, text: 'Careful about pitch counts, and sent us home with a stretching plan.' },
  { bookingId: 'past-nadia-marcus', stars: 5, text: 'On time, prepared and encouraging.' },
  { bookingId: 'gig-maya', stars: 5, text: 'She caught the goal and the celebration. The grandparents have already framed one.', reply: 'What a game to shoot. Thank you for having me!' },
  { bookingId: 'gig-mateo', stars: 4, text: 'Set up early and stayed out of everyone’s way.' },
];

function seedPastSession(session: (typeof pastSessions)[number]): Promise<void> {
  const { weekday, time, weeksAgo, ...request } = session;
  const yesterday = shiftDay(dayIn(new Date(), townZone), -1);
  const daysSinceWeekday = (weekdayOf(yesterday) - weekdayNames.indexOf(weekday) + 7) % 7;
  const day = shiftDay(yesterday, -daysSinceWeekday - 7 * weeksAgo);
  const start = instantAt(day, time, townZone).toISOString();
  return seedCompletedBooking({ ...request, kind: 'training', start });
}

async function seedReview({ bookingId, stars, text, reply }: (typeof reviews)[number]) {
  const booking = await read(ref('bookings', bookingId));
  if (!booking) throw new Error(`Booking ${bookingId} has not been seeded.`);
  const now = later(booking.end, dayMs);
  await actAs(booking.parentId, { now })('submitReview', { bookingId, stars, text });
  if (reply) await actAs(booking.proId, { now })('replyToReview', { bookingId, reply });
}

export async function seedReviews(): Promise<void> {
  for (const session of pastSessions) await seedPastSession(session);
  for (const review of reviews) await seedReview(review);
}

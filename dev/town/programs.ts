import type { CallInput } from '../../data/calls';
import { dayIn, dayMs, later, shiftDay, weekdayOf } from '../../domain/time';
import { actAs } from '../actAs';
import { kids, townZone } from './cast';
import { getAgeRange } from './discover';

const [monday, friday, saturday] = [1, 5, 6];

/** The date of `weekday` in the week that is `weekCount` weeks after the current one. */
function getUpcomingDay(weekCount: number, weekday: number): string {
  const today = dayIn(new Date(), townZone);
  return shiftDay(today, weekCount * 7 + weekday - weekdayOf(today));
}

const programs: (CallInput<'saveListing'> & { organizer: 'renee' | 'walt' })[] = [
  {
    organizer: 'renee',
    listingId: 'team-cedar-hawks',
    type: 'team',
    title: 'Cedar Hawks',
    sport: 'soccer',
    description:
      'A co-ed side in the Williamson County league. Two practices a week, a game on Saturday, and no travel beyond Round Rock.',
    ageGroups: ['U10', 'U11'],
    skill: 'intermediate',
    zip: '78613',
    address: 'Milburn Park, 1901 Sun Chase Blvd',
    schedule: 'Two evenings a week, and Saturday mornings',
    feeCents: 18000,
    capacity: 4,
  },
  {
    organizer: 'walt',
    listingId: 'team-creek-cubs',
    type: 'team',
    title: 'Creek Cubs',
    sport: 'basketball',
    description:
      'A first team for new players: eight-foot hoops, equal minutes, and nobody is cut.',
    ageGroups: ['U7', 'U8'],
    skill: 'beginner',
    zip: '78681',
    address: 'Brushy Creek Gym, 16318 Great Oaks Dr',
    schedule: 'One evening a week, and weekend games',
    feeCents: 14000,
  },
  {
    organizer: 'renee',
    listingId: 'hawks-tryout',
    teamId: 'cedar-hawks',
    type: 'tryout',
    title: 'Cedar Hawks Tryout',
    sport: 'soccer',
    description:
      'A warm-up, passing drills and small-sided games. Wear a white shirt and bring a size 4 ball. Every family hears back within two days.',
    ageGroups: ['U10', 'U11'],
    zip: '78613',
    address: 'Milburn Park, 1901 Sun Chase Blvd',
    startDate: getUpcomingDay(2, saturday),
    startTime: '14:00',
    endTime: '15:30',
    capacity: 24,
  },
  {
    organizer: 'renee',
    listingId: 'keeper-camp',
    type: 'camp',
    title: 'Goalkeeper Mini Camp',
    sport: 'soccer',
    description:
      'Five afternoons of handling, footwork and safe diving, for three keepers only. Gloves are provided.',
    ageGroups: getAgeRange('U9', 'U12'),
    zip: '78717',
    address: 'Brushy Creek Sports Park, 2310 Brushy Creek Rd',
    schedule: 'Each day, 3:30 to 5 PM',
    startDate: getUpcomingDay(4, monday),
    endDate: getUpcomingDay(4, friday),
    feeCents: 12000,
    capacity: 3,
  },
  {
    organizer: 'renee',
    listingId: 'futbol-camp',
    type: 'camp',
    title: 'Fútbol Fundamentals Camp',
    sport: 'soccer',
    description: 'Dribbling games and a daily mini World Cup, coached in English and Spanish.',
    ageGroups: getAgeRange('U6', 'U9'),
    skill: 'beginner',
    zip: '78641',
    address: 'Benbrook Ranch Park, 1100 Halsey Dr',
    schedule: 'Each day, 9 AM to noon',
    startDate: getUpcomingDay(9, monday),
    endDate: getUpcomingDay(9, friday),
    feeCents: 15000,
    capacity: 30,
  },
  {
    organizer: 'walt',
    listingId: 'creek-league',
    type: 'league',
    title: 'Brushy Creek Baseball League',
    sport: 'baseball',
    description:
      'Eight Saturdays of coach-pitch and kid-pitch games. Sign up alone or with friends, and we make even teams. A cap and shirt are included.',
    ageGroups: getAgeRange('U7', 'U12'),
    zip: '78665',
    address: 'Old Settlers Park, 3300 E Palm Valley Blvd',
    schedule: 'Saturdays, between 9 AM and 2 PM',
    startDate: getUpcomingDay(10, saturday),
    endDate: getUpcomingDay(17, saturday),
    feeCents: 9500,
    capacity: 96,
  },
  {
    organizer: 'walt',
    listingId: 'hill-country-classic',
    type: 'tournament',
    title: 'Hill Country 3-on-3 Classic',
    sport: 'basketball',
    description: 'Pool play in the morning and brackets after lunch, with four games guaranteed.',
    ageGroups: getAgeRange('U10', 'U16'),
    skill: 'advanced',
    zip: '78626',
    address: 'Georgetown Recreation Center, 1003 N Austin Ave',
    schedule: 'Check-in at 8 AM, finals at 4 PM',
    startDate: getUpcomingDay(6, saturday),
    endDate: getUpcomingDay(6, saturday),
    feeCents: 3500,
    capacity: 120,
  },
  {
    organizer: 'walt',
    listingId: 'creek-gym',
    type: 'facility',
    title: 'Brushy Creek Open Gym',
    sport: 'basketball',
    description:
      'Two full courts with adjustable hoops and a supervisor on the floor. Register once, then drop in whenever we are open.',
    zip: '78681',
    address: '16318 Great Oaks Dr',
    schedule: 'Weekdays 4 to 8 PM, Sundays 1 to 5 PM',
    feeCents: 0,
  },
];

interface SignUp {
  listingId: string;
  childId: keyof typeof kids;
  acceptedBy?: 'renee' | 'walt';
  note?: string;
}

// The camp has three spots, so Mateo is waitlisted.
const signUps: SignUp[] = [
  { listingId: 'keeper-camp', childId: 'maya', acceptedBy: 'renee' },
  { listingId: 'keeper-camp', childId: 'elsa', acceptedBy: 'renee' },
  { listingId: 'keeper-camp', childId: 'nadia', note: 'New to goal, and very keen to try it.' },
  { listingId: 'keeper-camp', childId: 'mateo' },
  {
    listingId: 'hawks-tryout',
    childId: 'leo',
    note: 'Young for the team, but he practices with Maya.',
  },
  { listingId: 'creek-league', childId: 'mateo', note: 'Plays shortstop.' },
  { listingId: 'creek-gym', childId: 'leo', acceptedBy: 'walt' },
];

async function seedSignUp({ listingId, childId, acceptedBy, note }: SignUp) {
  const now = later(new Date(), -2 * dayMs);
  const { registrationIds } = await actAs(kids[childId].parent, { now })('registerChildren', {
    listingId,
    childIds: [childId],
    note,
  });
  if (!acceptedBy) return;
  for (const registrationId of registrationIds) {
    await actAs(acceptedBy, { now })('decideRegistration', { registrationId, decision: 'accept' });
  }
}

export async function seedPrograms(): Promise<void> {
  for (const { organizer, ...program } of programs) {
    await actAs(organizer)('saveListing', { ...program, publish: true });
  }
  for (const signUp of signUps) await seedSignUp(signUp);
}

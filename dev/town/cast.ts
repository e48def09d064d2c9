/** The people of the sample town, around Cedar Park, Texas. Each key is also their uid. */
import type { AdultRole } from '../../data/account/records';
import type { Sport } from '../../data/sports';

export const townZone = 'America/Chicago';
export const testPassword = 'pinnie-dev';
export const emailOf = (id: string) => `${id}@pinnie.test`;

export interface Adult {
  role: AdultRole;
  name: string;
  zip: string;
  sports: Sport[];
  bio?: string;
  ratesCents?: number;
  awaitingCheck?: boolean;
}

export const adults = {
  dana: { role: 'parent', name: 'Dana Whitfield', zip: '78613', sports: ['soccer', 'basketball'] },
  omar: { role: 'parent', name: 'Omar Haddad', zip: '78717', sports: ['soccer'] },
  grace: { role: 'parent', name: 'Grace Lindqvist', zip: '78641', sports: ['soccer', 'swimming'] },
  luis: { role: 'parent', name: 'Luis Carrillo', zip: '78613', sports: ['soccer', 'baseball'] },
  sam: { role: 'parent', name: 'Sam Whitfield', zip: '78750', sports: ['soccer'] },
  renee: {
    role: 'coach',
    name: 'Renée Okafor',
    zip: '78613',
    sports: ['soccer'],
    ratesCents: 18000,
    bio: 'Twelve seasons coaching youth soccer. Every player gets half the game, and every practice ends with a scrimmage.',
  },
  walt: {
    role: 'coach',
    name: 'Walt Brennan',
    zip: '78681',
    sports: ['basketball', 'baseball'],
    ratesCents: 14000,
    bio: 'Retired PE teacher. I run Brushy Creek Youth Sports: leagues, camps and a gym that is open to all.',
  },
  marcus: {
    role: 'trainer',
    name: 'Marcus Bell',
    zip: '78613',
    sports: ['soccer'],
    ratesCents: 6000,
    bio: 'Former college midfielder. First touch, finishing and confidence on the ball, one to one or in small groups.',
  },
  ines: {
    role: 'trainer',
    name: 'Inés Navarro',
    zip: '78729',
    sports: ['basketball'],
    ratesCents: 5500,
    bio: 'Shooting and ball handling for guards aged 8 to 16. Sessions in English or Spanish.',
  },
  kenji: {
    role: 'trainer',
    name: 'Kenji Mori',
    zip: '78664',
    sports: ['baseball', 'softball'],
    ratesCents: 7000,
    bio: 'Pitching and hitting, with an arm-care plan for every young player.',
  },
  tess: {
    role: 'trainer',
    name: 'Tess Aldridge',
    zip: '78641',
    sports: ['swimming'],
    ratesCents: 4500,
    awaitingCheck: true,
    bio: 'Stroke technique and starts, from a first summer league to high school.',
  },
  priya: {
    role: 'media',
    name: 'Priya Raman',
    zip: '78717',
    sports: ['soccer', 'basketball', 'baseball'],
    ratesCents: 9000,
    bio: 'Sideline photographer. Forty or more edited action shots of your player within three days.',
  },
  cole: {
    role: 'media',
    name: 'Cole Dufresne',
    zip: '78759',
    sports: ['soccer', 'football'],
    ratesCents: 12000,
    bio: 'Full-game video and highlight reels, filmed from a mast at midfield.',
  },
} satisfies Record<string, Adult>;

interface Kid {
  parent: keyof typeof adults;
  firstName: string;
  age: number;
  sports: Sport[];
}

/** Each key is also the child's id. */
export const kids = {
  maya: { parent: 'dana', firstName: 'Maya', age: 10, sports: ['soccer'] },
  leo: { parent: 'dana', firstName: 'Leo', age: 7, sports: ['basketball', 'soccer'] },
  nadia: { parent: 'omar', firstName: 'Nadia', age: 10, sports: ['soccer'] },
  elsa: { parent: 'grace', firstName: 'Elsa', age: 9, sports: ['soccer', 'swimming'] },
  mateo: { parent: 'luis', firstName: 'Mateo', age: 10, sports: ['soccer', 'baseball'] },
  lucia: { parent: 'luis', firstName: 'Lucía', age: 10, sports: ['soccer'] },
} satisfies Record<string, Kid>;

export const admin = { id: 'admin', name: 'Avery Stone' };

const login = (id: keyof typeof adults, about: string) => ({
  id,
  name: adults[id].name,
  about,
  email: emailOf(id),
});

export const testLogins = [
  login('dana', 'Parent of Maya and Leo'),
  login('omar', 'Parent of Nadia'),
  { id: 'maya', name: kids.maya.firstName, about: 'Child, aged 10', email: null },
  login('renee', 'Coach of the Cedar Hawks'),
  login('marcus', 'Trainer'),
  login('tess', 'Trainer awaiting her check'),
  login('priya', 'Media pro'),
  { ...admin, about: 'Admin', email: emailOf(admin.id) },
];

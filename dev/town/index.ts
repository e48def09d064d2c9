/** The sample town, made through the server's own calls and dated from today. */
import '../emulatorEnv';
import { db } from '../../functions/core/store';
import { seedBooking } from './booking';
import { seedDiscover } from './discover';
import { seedFamily } from './family';
import { seedMedia } from './media';
import { seedMessages } from './messages';
import { seedMoney } from './money';
import { seedPeople } from './people';
import { seedPrograms } from './programs';
import { seedReports } from './reports';
import { seedReviews } from './reviews';
import { seedSchedule } from './schedule';
import { seedTeams } from './teams';

const steps = [
  seedPeople,
  seedFamily,
  seedDiscover,
  seedTeams,
  seedSchedule,
  seedPrograms,
  seedBooking,
  seedMedia,
  seedReviews,
  seedMoney,
  seedMessages,
  seedReports,
];

export async function seedTownOnce(): Promise<void> {
  const marker = db.doc('devTown/loading');
  const earlier = await marker.get();
  if (earlier.get('finished')) return;
  if (earlier.exists)
    throw new Error('The sample town is only half loaded. Run `npm run dev:reset`.');

  console.log('Loading the sample town…');
  await marker.set({ finished: false });
  for (const step of steps) await step();
  await marker.set({ finished: true });
}

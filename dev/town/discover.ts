import type { CallInput } from '../../data/calls';
import { ageGroups, type AgeGroup } from '../../data/discover/records';
import { propagatePro } from '../../functions/propagate';
import { actAs } from '../actAs';
import { devServices } from '../functions/services';
import { adults } from './cast';

export const getAgeRange = (first: AgeGroup, last: AgeGroup): AgeGroup[] =>
  ageGroups.slice(ageGroups.indexOf(first), ageGroups.indexOf(last) + 1);

const proIds = ['marcus', 'ines', 'kenji', 'tess', 'priya', 'cole'] as const;

const detailsByPro: Record<(typeof proIds)[number], Partial<CallInput<'saveListing'>>> = {
  marcus: {
    description: 'Bring a ball, shin guards and water. Parents are welcome to watch.',
    ageGroups: getAgeRange('U7', 'U14'),
    address: 'Milburn Park, 1901 Sun Chase Blvd',
  },
  ines: {
    ageGroups: getAgeRange('U8', 'U16'),
    address: 'Rattan Creek Park, 7617 Elkhorn Mountain Trl',
  },
  kenji: { ageGroups: getAgeRange('U10', 'U18'), skill: 'intermediate' },
  tess: { ageGroups: getAgeRange('U6', 'U16') },
  priya: { schedule: 'Weekday evenings and all weekend' },
  cole: { schedule: 'Friday nights and Saturdays' },
};

export async function seedDiscover(): Promise<void> {
  for (const proId of proIds) {
    // The profile's trigger creates the listing, and may not have run yet.
    await propagatePro({ now: new Date(), services: devServices }, proId);
    const { role, name, zip, sports } = adults[proId];
    await actAs(proId)('saveListing', {
      listingId: proId,
      type: role,
      title: name,
      sport: sports[0] ?? 'other',
      zip,
      ...detailsByPro[proId],
    });
  }
}

import type { ProProfile, User } from '../../data/account/records';
import type { Listing, ListingCore } from '../../data/discover/records';
import { getOfferedMethods } from '../money/methods';
import type { ZipPlace } from '../zips';
import { getProgramDates, isProgramType } from './content';
import { getCell } from './geo';
import { buildListingTags } from './tags';
import { getVisibility } from './visibility';

export interface Owner {
  user: Pick<User, 'name' | 'photoUrl' | 'zip'>;
  pro: ProProfile;
}

export const getListingZip = (core: ListingCore, { user }: Owner): string =>
  isProgramType(core.type) ? core.zip : user.zip;

export const formatTown = ({ city, state }: ZipPlace): string => `${city}, ${state}`;

const getProfileFields = ({ user, pro }: Owner) => ({
  title: user.name,
  sport: pro.sports[0] ?? 'other',
  feeCents: pro.ratesCents,
  timeZone: pro.timeZone,
  registrationOpen: false,
  capacity: null,
});

/** The whole listing, as the server stores it and the editor previews it. */
export function composeListing(
  core: ListingCore,
  { user, pro }: Owner,
  place: ZipPlace,
  now: Date,
): Listing {
  const own = {
    ...core,
    ...getProgramDates(core),
    timeZone: place.timeZone,
    ...(!isProgramType(core.type) && getProfileFields({ user, pro })),
  };
  const listing = {
    ...own,
    ...getVisibility(own, pro, now),
    owner: {
      name: user.name,
      photoUrl: user.photoUrl,
      bio: pro.bio,
      sports: pro.sports,
      methods: getOfferedMethods(pro.paymentMethods),
    },
    verified: pro.verifyStatus === 'clear' && !pro.suspendedAt,
    ratingAvg: pro.ratingAvg,
    ratingCount: pro.ratingCount,
    zip: place.zip,
    town: formatTown(place),
    lat: place.lat,
    lng: place.lng,
    cell: getCell(place),
  };
  return { ...listing, tags: buildListingTags(listing) };
}

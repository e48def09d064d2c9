import type { discoverCalls } from '../../data/discover/calls';
import type { Area } from '../core/area';
import { deleteListing, saveListing, setListingStatus, setRegistrationTerms } from './editListing';
import { hideExpiredListings } from './hideExpiredListings';

export const discoverArea = {
  handlers: { saveListing, setListingStatus, setRegistrationTerms, deleteListing },
  triggers: {},
  jobs: { hideExpiredListings },
} satisfies Area<typeof discoverCalls>;

import Compass from 'lucide-react-native/icons/compass';
import { adultRoles, proRoles } from '../../data/account/records';
import type { AreaTabs, Routes } from '../types';
import { DiscoverRoute } from './DiscoverRoute';
import { CopyListingRoute, EditListingRoute, NewListingRoute } from './editorRoutes';
import { ListingRoute } from './ListingRoute';
import { MyListingsRoute } from './MyListingsRoute';
import type { DiscoverParams } from './params';

export const discoverRoutes: Routes<DiscoverParams> = {
  Listing: { component: ListingRoute, audience: adultRoles },
  Explore: { component: DiscoverRoute, audience: adultRoles },
  MyListings: { component: MyListingsRoute, audience: proRoles },
  NewListing: { component: NewListingRoute, audience: ['coach'] },
  EditListing: { component: EditListingRoute, audience: proRoles },
  CopyListing: { component: CopyListingRoute, audience: ['coach'] },
};

export const discoverTabs = {
  Discover: { component: DiscoverRoute, icon: Compass },
} satisfies AreaTabs;

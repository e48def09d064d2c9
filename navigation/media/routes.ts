import Images from 'lucide-react-native/icons/images';
import { adultRoles } from '../../data/account/records';
import type { AreaTabs, Routes } from '../types';
import { CoverGameRoute } from './CoverGameRoute';
import { ChildMediaRoute, CompletedGigsRoute, DeliveriesRoute } from './deliveryListRoutes';
import { DeliveryRoute } from './DeliveryRoute';
import type { MediaParams } from './params';
import { PortfolioRoute } from './PortfolioRoute';
import { ProposeGigRoute } from './ProposeGigRoute';

export const mediaRoutes: Routes<MediaParams> = {
  Portfolio: { component: PortfolioRoute, audience: adultRoles },
  CompletedGigs: { component: CompletedGigsRoute, audience: ['media'] },
  Deliveries: { component: DeliveriesRoute, audience: adultRoles },
  Delivery: { component: DeliveryRoute, audience: [...adultRoles, 'child'] },
  ProposeGig: { component: ProposeGigRoute, audience: adultRoles },
  CoverGame: { component: CoverGameRoute, audience: adultRoles },
};

export const mediaTabs = { Media: { component: ChildMediaRoute, icon: Images } } satisfies AreaTabs;

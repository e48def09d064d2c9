import Users from 'lucide-react-native/icons/users';
import { adultRoles, proRoles } from '../../data/account/records';
import type { AreaTabs, Routes } from '../types';
import { AddChildRoute, EditChildRoute } from './childFormRoutes';
import { FamilyRoute } from './FamilyRoute';
import type { FamilyParams } from './params';

export const familyRoutes: Routes<FamilyParams> = {
  MyFamily: { component: FamilyRoute, audience: proRoles },
  AddChild: { component: AddChildRoute, audience: adultRoles },
  EditChild: { component: EditChildRoute, audience: adultRoles },
};

export const familyTabs: AreaTabs = { Family: { component: FamilyRoute, icon: Users } };

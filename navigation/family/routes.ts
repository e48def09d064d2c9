import FileCheck from 'lucide-react-native/icons/file-check';
import Users from 'lucide-react-native/icons/users';
import { adultRoles, proRoles } from '../../data/account/records';
import type { AreaTabs, Routes } from '../types';
import { AddChildRoute, EditChildRoute } from './childFormRoutes';
import { ChildLoginRoute } from './ChildLoginRoute';
import { ChildRoute } from './ChildRoute';
import { ChildSignInRoute } from './ChildSignInRoute';
import { ConfirmConsentRoute } from './ConfirmConsentRoute';
import { ConsentQueueRoute, ConsentReviewRoute } from './consentQueueRoutes';
import { FamilyRoute } from './FamilyRoute';
import { GuardianInvitationRoute, InviteGuardianRoute } from './guardianRoutes';
import type { FamilyParams } from './params';

export const familyRoutes: Routes<FamilyParams> = {
  MyFamily: { component: FamilyRoute, audience: proRoles },
  AddChild: { component: AddChildRoute, audience: adultRoles },
  EditChild: { component: EditChildRoute, audience: adultRoles },
  Child: { component: ChildRoute, audience: adultRoles },
  ChildLogin: { component: ChildLoginRoute, audience: adultRoles },
  ConfirmConsent: { component: ConfirmConsentRoute, audience: adultRoles },
  ChildSignIn: { component: ChildSignInRoute, audience: ['signedOut'] },
  InviteGuardian: { component: InviteGuardianRoute, audience: adultRoles },
  GuardianInvitation: {
    component: GuardianInvitationRoute,
    audience: [...adultRoles, 'signedOut'],
  },
  ConsentReview: { component: ConsentReviewRoute, audience: ['admin'] },
};

export const familyTabs = {
  Family: { component: FamilyRoute, icon: Users },
  Consents: { component: ConsentQueueRoute, icon: FileCheck },
} satisfies AreaTabs;

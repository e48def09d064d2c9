import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import { adultRoles, everyRole, proRoles } from '../../data/account/records';
import type { AreaTabs, Routes } from '../types';
import { EditProfileRoute, PaymentHandlesRoute } from './editRoutes';
import { ProfileSetupRoute, RolePickerRoute } from './onboardingRoutes';
import type { AccountParams } from './params';
import { ProfileRoute } from './ProfileRoute';
import { SettingsRoute } from './SettingsRoute';
import { ForgotPasswordRoute, SignInRoute, SignUpRoute, WelcomeRoute } from './signInRoutes';
import { FirstVerificationRoute, VerificationRoute } from './verificationRoutes';

export const accountRoutes: Routes<AccountParams> = {
  Welcome: { component: WelcomeRoute, audience: ['signedOut'] },
  SignUp: { component: SignUpRoute, audience: ['signedOut'] },
  SignIn: { component: SignInRoute, audience: ['signedOut'] },
  ForgotPassword: { component: ForgotPasswordRoute, audience: ['signedOut'] },
  RolePicker: { component: RolePickerRoute, audience: ['newcomer'] },
  ProfileSetup: { component: ProfileSetupRoute, audience: ['newcomer'] },
  FirstVerification: { component: FirstVerificationRoute, audience: ['newPro'] },
  Verification: { component: VerificationRoute, audience: proRoles },
  Settings: { component: SettingsRoute, audience: everyRole },
  EditProfile: { component: EditProfileRoute, audience: adultRoles },
  PaymentHandles: { component: PaymentHandlesRoute, audience: proRoles },
};

export const accountTabs = {
  Profile: { component: ProfileRoute, icon: UserRound },
  Account: { component: SettingsRoute, icon: Settings, label: 'Settings' },
} satisfies AreaTabs;

import { adultRoles, everyRole } from '../../../data/account/records';
import { PrivacyNoticeScreen } from '../../../screens/account/privacy/PrivacyNoticeScreen';
import type { Routes } from '../../types';
import { DeleteAccountRoute } from './DeleteAccountRoute';
import type { PrivacyParams } from './params';
import { ChangePasswordRoute, NotificationSettingsRoute, YourDataRoute } from './settingRoutes';

export const privacyRoutes: Routes<PrivacyParams> = {
  NotificationSettings: { component: NotificationSettingsRoute, audience: adultRoles },
  ChangePassword: { component: ChangePasswordRoute, audience: [...adultRoles, 'admin'] },
  PrivacyNotice: { component: PrivacyNoticeScreen, audience: [...everyRole, 'signedOut'] },
  YourData: { component: YourDataRoute, audience: adultRoles },
  DeleteAccount: { component: DeleteAccountRoute, audience: adultRoles },
};

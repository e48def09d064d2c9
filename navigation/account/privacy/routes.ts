import { adultRoles, everyRole } from '../../../data/account/records';
import type { Routes } from '../../types';
import { DeleteAccountRoute } from './DeleteAccountRoute';
import type { PrivacyParams } from './params';
import { PrivacyNoticeRoute } from './PrivacyNoticeRoute';
import {
  ChangeEmailRoute,
  ChangePasswordRoute,
  NotificationSettingsRoute,
  YourDataRoute,
} from './settingRoutes';

export const privacyRoutes: Routes<PrivacyParams> = {
  NotificationSettings: { component: NotificationSettingsRoute, audience: adultRoles },
  ChangeEmail: { component: ChangeEmailRoute, audience: [...adultRoles, 'admin'] },
  ChangePassword: { component: ChangePasswordRoute, audience: [...adultRoles, 'admin'] },
  PrivacyNotice: { component: PrivacyNoticeRoute, audience: [...everyRole, 'signedOut'] },
  YourData: { component: YourDataRoute, audience: adultRoles },
  DeleteAccount: { component: DeleteAccountRoute, audience: adultRoles },
};

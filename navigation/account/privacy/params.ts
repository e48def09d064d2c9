export interface PrivacyParams {
  NotificationSettings: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  PrivacyNotice: undefined;
  YourData: undefined;
  DeleteAccount: undefined;
}

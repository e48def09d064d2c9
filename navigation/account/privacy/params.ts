export interface PrivacyParams {
  NotificationSettings: undefined;
  ChangePassword: undefined;
  PrivacyNotice: undefined;
  YourData: undefined;
  DeleteAccount: undefined;
}

export type PrivacyParams = object;

export type PrivacyCollections = object;

export const privacyCalls = {};

// Browsers already have all that the phone build fills in.
export {};

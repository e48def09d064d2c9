import { getRandomValues } from 'expo-crypto';

/** 192 random bits as 48 hex digits, for an invitation's link. */
export const randomToken = (): string =>
  Array.from(getRandomValues(new Uint8Array(24)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** A child's sign-in code: nine characters in three groups, about 40 bits. */
import { chunked, range } from '../lists';

/** Omits vowels, so that no code spells a word, and characters that look alike. */
const alphabet = 'CDFHJKMNPRTVWXY2346789';
const groupLength = 3;

export const codeLength = 9;
export const codeLifetimeMinutes = 30;

/** `getRandomInt` returns a cryptographically random integer from 0 to `limit` - 1. */
export const generateCode = (getRandomInt: (limit: number) => number): string =>
  range(codeLength)
    .map(() => alphabet.charAt(getRandomInt(alphabet.length)))
    .join('');

export const formatCode = (code: string): string =>
  chunked([...code], groupLength)
    .map((group) => group.join(''))
    .join('-');

/** Converts `input` to upper case and removes spaces and punctuation. */
export const normalizeCode = (input: string): string =>
  input.toUpperCase().replace(/[^A-Z0-9]/g, '');

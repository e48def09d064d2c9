import { escapePattern, folded } from './words';

/** Replaces the name of a deleted account on the records that other people keep. */
export const erasedName = 'Former member';

/** Returns `text` with an erased person's name redacted. */
export type Redactor = (text: string) => string;

const wordPattern = /[\p{L}\p{M}\p{N}]{2,}/gu;
const placeholder = '…';

/** Names, and particles of names, that are also ordinary words. */
const ordinaryWords = new Set(
  `art bell best bill black blue brown chase cook day drew faith field fields frank gray grace grant
  green hall hill hope joy king lane lee long mark max may miles park pat penny price rich rose sky
  summer sunny white will wood young da de del la van`.split(/\s+/),
);

const listFoldedWords = (text: string): string[] => (text.match(wordPattern) ?? []).map(folded);

/** True for `will,` but not for `Will` or `will.park@example.com`. */
function isOrdinaryWord(token: string): boolean {
  const [word = '', ...otherWords] = token.match(wordPattern) ?? [];
  return otherWords.length === 0 && ordinaryWords.has(word);
}

/** Redacts each word of `name` from `text`, ignoring case and accents. */
export function redactAllMatches(text: string, name: string): string {
  const nameWords = listFoldedWords(name);
  return text.replace(wordPattern, (word) =>
    nameWords.includes(folded(word)) ? placeholder : word,
  );
}

/** Like `redactAllMatches`, but keeps ordinary words. For text that can be on any subject. */
export const withoutName = (text: string, name: string): string =>
  text.replace(/\S+/g, (token) => (isOrdinaryWord(token) ? token : redactAllMatches(token, name)));

/** Returns the words of `name` that are in none of `otherNames`, folded. Can be empty. */
export function excludeSharedWords(name: string, otherNames: string[]): string {
  const otherWords = otherNames.flatMap(listFoldedWords);
  return listFoldedWords(name)
    .filter((word) => !otherWords.includes(word))
    .join(' ');
}

/** A phone number matches with any punctuation. */
function getContactPattern(contact: string): string {
  const digits = contact.replace(/[\s().+-]/g, '');
  if (!/^\d{10,11}$/.test(digits)) return escapePattern(contact);
  return `1?${digits.slice(-10).split('').join('[\\s().-]{0,2}')}`;
}

/** Redacts each email address, handle or phone number in `contacts` from `text`, ignoring case. */
export function redactContacts(text: string, contacts: readonly string[]): string {
  // Longest first, because a handle can be the start of an email address.
  const patterns = contacts
    .filter(Boolean)
    .sort((a, b) => b.length - a.length)
    .map(getContactPattern);
  if (patterns.length === 0) return text;
  return text.replace(
    new RegExp(`(^|\\W)(?:${patterns.join('|')})(?!\\w)`, 'gi'),
    `$1${placeholder}`,
  );
}

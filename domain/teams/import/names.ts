/** Compares the names of teams and people, which files spell in several ways. */
import { unique } from '../../lists';
import { folded } from '../../words';

const minMisspelledLength = 8;

/** A comparison key that ignores case, accents, periods, footnote marks and repeated spaces. */
export const getNameKey = (name: string): string =>
  folded(name.replace(/[.*]/g, '')).replace(/\s+/g, ' ');

/** Returns one spelling of each non-empty name, sorted. */
export function getDistinctNames(names: readonly string[]): string[] {
  const spellings = unique(names).filter(Boolean).reverse();
  return [...new Map(spellings.map((name) => [getNameKey(name), name])).values()].sort();
}

const getWords = (name: string): string[] => getNameKey(name).match(/[\p{L}\p{N}]+/gu) ?? [];

const containsAll = (words: string[], subset: string[]): boolean =>
  subset.length > 0 && subset.every((word) => words.includes(word));

/** True if one name has all the words of the other, as `Cedar Hawks U10` has those of `Hawks`. */
export function isNameVariant(first: string, second: string): boolean {
  const firstWords = getWords(first);
  const secondWords = getWords(second);
  return containsAll(firstWords, secondWords) || containsAll(secondWords, firstWords);
}

/** True if the names differ by one wrong, missing or transposed letter. */
export function isMisspelling(first: string, second: string): boolean {
  const firstKey = getNameKey(first);
  const secondKey = getNameKey(second);
  if (firstKey.length < minMisspelledLength || firstKey === secondKey) return false;
  let index = 0;
  while (firstKey[index] === secondKey[index]) index += 1;
  const firstRest = firstKey.slice(index);
  const secondRest = secondKey.slice(index);
  if (/^\d/.test(firstRest) || /^\d/.test(secondRest)) return false;
  const transposedRest = firstRest.charAt(1) + firstRest.charAt(0) + firstRest.slice(2);
  return (
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    transposedRest === secondRest
  );
}

import { folded } from './words';

/** Replaces the name of a deleted account on the records that other people keep. */
export const erasedName = 'Former member';

/** Returns `text` with an erased person's name redacted. */
export type Redactor = (text: string) => string;

const wordPattern = /[\p{L}\p{M}\p{N}]{2,}/gu;
const lowercaseInitialPattern = /^\p{Ll}/u;
const placeholder = '…';

const listFoldedWords = (text: string): string[] => (text.match(wordPattern) ?? []).map(folded);

/** Redacts each word of `name` from `text`, ignoring case. For text that is about that person. */
export function withoutName(text: string, name: string): string {
  const nameWords = listFoldedWords(name);
  return text.replace(wordPattern, (word) =>
    nameWords.includes(folded(word)) ? placeholder : word,
  );
}

/** Returns the offset of each word of `text` that is part of the whole sequence `nameWords`. */
function findFullNameOffsets(text: string, nameWords: string[]): number[] {
  const matches = [...text.matchAll(wordPattern)];
  return matches.flatMap((_, startIndex) => {
    const sequence = matches.slice(startIndex, startIndex + nameWords.length);
    const isFullName = sequence.map(([word]) => folded(word)).join() === nameWords.join();
    return isFullName ? sequence.map(({ index }) => index) : [];
  });
}

/**
 * Like `withoutName`, for text on any subject, where `will` or `park` is an ordinary word. Keeps a
 * lowercase word unless it is part of the full name, as in `jo.park@example.com`.
 */
export function withoutCapitalizedName(text: string, name: string): string {
  const nameWords = listFoldedWords(name);
  const fullNameOffsets = nameWords.length > 1 ? findFullNameOffsets(text, nameWords) : [];
  return text.replace(wordPattern, (word, offset: number) => {
    const isCapitalizedName =
      nameWords.includes(folded(word)) && !lowercaseInitialPattern.test(word);
    return isCapitalizedName || fullNameOffsets.includes(offset) ? placeholder : word;
  });
}

/** Returns the words of `name` that are in none of `otherNames`, folded. Can be empty. */
export function excludeSharedWords(name: string, otherNames: string[]): string {
  const otherWords = otherNames.flatMap(listFoldedWords);
  return listFoldedWords(name)
    .filter((word) => !otherWords.includes(word))
    .join(' ');
}

import { unique } from '../lists';

const splitWords = (text: string) => text.split(/[\s<>]+/).filter(Boolean);

function splitEntry(entry: string): string[] {
  const addressIndex = Math.max(0, entry.indexOf('<'));
  const leadingWords = splitWords(entry.slice(0, addressIndex));
  const leadingAddresses = leadingWords.filter((word) => word.includes('@'));
  return [...leadingAddresses, ...splitWords(entry.slice(addressIndex))];
}

/**
 * Splits pasted `text` into unique lower-case addresses, dropping the display name of
 * `Pat Lee <pat@example.com>`. Other words are kept, so that validation can name them.
 */
export function splitAddresses(text: string): string[] {
  const withoutQuotedNames = text.toLowerCase().replace(/"[^"]*"\s*</g, '<');
  return unique(withoutQuotedNames.split(/[,;\n]/).flatMap(splitEntry));
}

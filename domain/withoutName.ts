import { folded } from './words';

/** Replaces the name of a deleted account on the records that other people keep. */
export const erasedName = 'Former member';

const word = /[\p{L}\p{M}\p{N}]{2,}/gu;

/** What someone wrote, with each word of an erased person's name blanked out. */
export function withoutName(written: string, name: string): string {
  const parts: string[] = folded(name).match(word) ?? [];
  return written.replace(word, (one) => (parts.includes(folded(one)) ? '…' : one));
}

/** `1 seat`, `2 seats`. */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

/** `Maya`, `Maya and Leo`, `Maya, Leo and Sam`. */
export const listed = (words: readonly string[]): string =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;

export const firstNameOf = (name: string): string => name.trim().split(/\s+/)[0] ?? '';

/** Lower case without accents, so that `FUTBOL` and `Fútbol` compare equal. */
export const folded = (words: string): string =>
  words
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** Makes `text` match literally in a regular expression. */
export const escapePattern = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

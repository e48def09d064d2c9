// 60 characters of up to 4 bytes, plus a suffix and an extension, fit the 255-byte name limit.
const maxStemLength = 60;

/** `extension` includes its dot, and is empty if `name` has none. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const extension = /\.[a-z0-9]{1,5}$/i.exec(name)?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Makes a user-supplied `name` safe as a single path segment. */
export function sanitizeFileName(name: string): string {
  const { stem, extension } = splitFileName(name);
  const safeStem = stem.replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-').replace(/^[.-]+/, '');
  const truncatedStem = [...safeStem].slice(0, maxStemLength).join('');
  return (truncatedStem || 'file') + extension;
}

/** Sanitizes `name` and appends `-2`, `-3`… until it differs from `usedNames`, ignoring case. */
export function getUnusedFileName(name: string, usedNames: readonly string[]): string {
  const { stem, extension } = splitFileName(sanitizeFileName(name));
  const usedLowerCaseNames = new Set(usedNames.map((usedName) => usedName.toLowerCase()));
  let candidate = stem + extension;
  for (let suffix = 2; usedLowerCaseNames.has(candidate.toLowerCase()); suffix++) {
    candidate = `${stem}-${suffix}${extension}`;
  }
  return candidate;
}

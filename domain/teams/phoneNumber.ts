/** Returns `typed` in E.164 form, or null if it is invalid. A number without `+` is a US number. */
export function parsePhoneNumber(typed: string): string | null {
  // \p{Cf} covers the invisible direction marks in a number copied from a contacts app.
  const compact = typed.replace(/[\s().\p{Pd}\p{Cf}]/gu, '');
  const usDigits = /^(?:\+?1)?([2-9]\d{9})$/.exec(compact)?.[1];
  if (usDigits) return `+1${usDigits}`;
  return /^\+[2-9]\d{7,14}$/.test(compact) ? compact : null;
}

/** Formats `+15125550134` as `(512) 555-0134`. Numbers of other countries are unchanged. */
export const formatPhoneNumber = (e164: string): string =>
  e164.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');

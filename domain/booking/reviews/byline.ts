/** Formats `Dana Whitfield` as `Dana W.` */
export function formatByline(fullName: string): string {
  const [firstName = '', ...otherNames] = fullName.trim().split(/\s+/);
  const [lastInitial] = otherNames.at(-1) ?? '';
  return lastInitial ? `${firstName} ${lastInitial.toUpperCase()}.` : firstName;
}

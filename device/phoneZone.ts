/** Read before the polyfill replaces the engine's own DateTimeFormat. */
export const phoneZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The pattern of a media store's URLs. It is valid in RE2, for the rules, and in JavaScript. */
import { escapePattern } from '../words';

// No segment starts with `.` or `%`, so a dot segment cannot leave the prefix on a shared host.
const segmentPattern = String.raw`[\w~-][^/\\?#\s]*`;
const queryPattern = String.raw`(\?\S*)?`;

/** Matches the URLs of files under any of `prefixes`, each of which ends with a slash. */
export const buildUrlPattern = (prefixes: readonly string[]): string =>
  `(${prefixes.map(escapePattern).join('|')})${segmentPattern}(/${segmentPattern})*${queryPattern}`;

/** Matches the whole of `url`, as `matches()` does in the rules. */
export const matchesUrlPattern = (url: string, pattern: string): boolean =>
  new RegExp(`^(${pattern})$`).test(url);

/** The closing slash ends the host, so that `example.com.evil.test` cannot match. */
export const isHttpsPrefix = (prefix: string): boolean =>
  /^https:\/\/[^/?#\s]+\/([^?#\s]*\/)?$/.test(prefix);

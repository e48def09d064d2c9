/** What Hermes lacks: zone offsets for @date-fns/tz, and `crypto.randomUUID` for ical-generator. */
import { phoneZone } from './phoneZone';
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-numberformat/polyfill.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import { getRandomValues, randomUUID } from 'expo-crypto';

if (!('crypto' in globalThis))
  Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });

// The polyfill takes the phone to be in UTC unless it is told otherwise.
const polyfill = Intl.DateTimeFormat as { __setDefaultTimeZone?: (zone: string) => void };
try {
  polyfill.__setDefaultTimeZone?.(phoneZone);
} catch {
  // A zone that it does not know must not stop the app: times then show with their zone named.
}

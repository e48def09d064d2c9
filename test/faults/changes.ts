/** Makes the `{ path, fields }` lists from `readChanges` comparable. Mail is in `devMail`. */

const isInCollection = ({ path }, collectionName) => path.startsWith(`${collectionName}/`);

export const hasRateCounter = (changes) =>
  changes.some((change) => isInCollection(change, 'rateLimits'));

/** Returns the mails, and the notices to users other than `senderId`. */
export function listMailsAndNotices(changes, senderId) {
  const mails = changes.filter((change) => isInCollection(change, 'devMail'));
  const notices = changes
    .filter((change) => isInCollection(change, 'notices'))
    .filter(({ fields }) => fields && fields.userId.stringValue !== senderId);
  return [...mails, ...notices];
}

/** A duplicate request counts against its rate limit, so counters are not compared. */
export const omitRateCounters = (changes) =>
  changes.filter((change) => !isInCollection(change, 'rateLimits'));

export const omitField = (changes, fieldName) =>
  changes.map(({ path, fields }) => ({
    path,
    fields: fields && { ...fields, [fieldName]: undefined },
  }));

const volatilePatterns = {
  generatedId: /[A-Za-z0-9]{20,}/g,
  signInCode: /\b[A-Z0-9]{3}-[A-Z0-9]{3}-[A-Z0-9]{3}\b/g,
  epochMilliseconds: /\b\d{13}\b/g,
  secondFraction: /(?<=T\d\d:\d\d:\d\d)(\.\d+)?Z/g,
};

const maskVolatileValues = (text) =>
  Object.entries(volatilePatterns).reduce(
    (masked, [name, pattern]) => masked.replace(pattern, `<${name}>`),
    text,
  );

function listLeafValues(prefix, value) {
  if (typeof value !== 'object' || value === null) return [`${prefix} = ${value}`];
  // Indexes are omitted, because an array can be sorted by generated ids.
  if (Array.isArray(value)) return value.flatMap((item) => listLeafValues(`${prefix}[]`, item));
  return Object.entries(value).flatMap(([key, child]) => listLeafValues(`${prefix}.${key}`, child));
}

/** Returns one sorted line for each stored value, without what differs between two valid runs. */
export const normalizeChanges = (changes) =>
  omitRateCounters(changes)
    .flatMap(({ path, fields }) => listLeafValues(path, fields))
    .map(maskVolatileValues)
    .sort();

/**
 * The Admin SDK reads `Error().stack` before every request, in case the request fails. Source-mapping
 * those stacks is slow, so only errors that have a message are mapped.
 */
const prepareMappedStack = Error.prepareStackTrace;

Error.prepareStackTrace = (error, callSites) =>
  error.message ? prepareMappedStack(error, callSites) : [error, ...callSites].join('\n    at ');

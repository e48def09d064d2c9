/** A "no" meant for a person: a sentence to show, a stable reason, and the field at fault. */
export class Refusal extends Error {
  constructor(
    readonly reason: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const offlineRefusal = () =>
  new Refusal('offline', "You're offline. Check your connection and try again.");

export const isRefusal = (error: unknown, reason: string): boolean =>
  error instanceof Refusal && error.reason === reason;

/** What to tell a person about any failure. Raw errors never reach the screen. */
export const sentenceFor = (error: unknown): string =>
  error instanceof Refusal ? error.message : 'Something went wrong. Please try again.';

/** A vendor's service, or the refusal that says plainly that none is connected. */
export function available<Service>(service: Service | undefined, feature: string): Service {
  if (!service) throw new Refusal('service-unavailable', `${feature} is not available yet.`);
  return service;
}

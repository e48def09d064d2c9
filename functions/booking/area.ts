import type { bookingCalls } from '../../data/booking/calls';
import type { Area } from '../core/area';

export const bookingArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<
  typeof bookingCalls
>;

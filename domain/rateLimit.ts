import { Refusal } from '../data/refusal';
import { minuteMs } from './time';
import { counted } from './words';

export function createRateLimitRefusal(retryAt: Date, now: Date): Refusal {
  const wait = counted(Math.ceil((+retryAt - +now) / minuteMs), 'minute');
  return new Refusal('rate-limited', `That’s too many for now. Try again in ${wait}.`);
}

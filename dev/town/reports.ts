import { hourMs, later } from '../../domain/time';
import { actAs } from '../actAs';

export async function seedReports(): Promise<void> {
  await actAs('luis', { now: later(new Date(), -20 * hourMs) })('submitReport', {
    reportId: 'kenji-listing',
    kind: 'listing',
    targetId: 'kenji',
    reason: 'misleading',
    note: 'The listing says softball, but we were told that he only takes baseball players.',
  });
  await actAs('marcus', { now: later(new Date(), -3 * hourMs) })('submitReport', {
    reportId: 'marcus-review',
    kind: 'review',
    targetId: 'past-elsa-marcus',
    reason: 'other',
    note: 'I sent directions to the field the day before. Could the last sentence come off?',
  });
}

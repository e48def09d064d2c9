/** Notifies every subscriber when a slot has free seats. An alert reserves nothing. */
import { adultRoles } from '../../data/account/records';
import type { SeatAlert } from '../../data/booking/records';
import { pathTo } from '../../data/links';
import { Refusal } from '../../data/refusal';
import { listSpannedDays } from '../../domain/booking/days';
import { collectHolds, countSeatsLeft } from '../../domain/booking/holds';
import { requireSlot, findSlot, type Schedule } from '../../domain/booking/slots';
import { grouped } from '../../domain/lists';
import { formatWhen } from '../../domain/timeLabels';
import type { Context } from '../core/context';
import { handler } from '../core/handler';
import { sweep } from '../core/job';
import { notify } from '../core/notify';
import { collection, read, readAll, readByIds, ref } from '../core/store';
import { readSchedule, requireNotSelf, getCoveringSpan } from './schedule';

async function notifySeatOpen(context: Context, alert: SeatAlert, day: string, timeZone: string) {
  const { id, userId, proId, start, createdAt } = alert;
  const pro = await read(ref('users', proId));
  if (!pro || pro.deletedAt) return;
  await notify(context, [userId], {
    key: `seat/${id}/${+createdAt}`,
    topic: 'bookings',
    title: 'A seat has opened',
    body: `${pro.name} has room on ${formatWhen(start, timeZone)}. It goes to whoever books first.`,
    path: `${pathTo('Book', proId)}?day=${day}`,
    aboutIds: [proId],
  });
  await ref('seatAlerts', id).delete();
}

async function checkSlot(context: Context, schedule: Schedule, start: Date, alerts: SeatAlert[]) {
  const slot = findSlot(schedule, start, context.now);
  if (!slot) return;
  const sheetIds = listSpannedDays(slot, 'UTC').map((day) => `${alerts[0]?.proId}_${day}`);
  const left = countSeatsLeft(slot, collectHolds(await readByIds('holds', sheetIds)), context.now);
  const satisfied = alerts.filter(({ seats }) => seats <= left);
  await Promise.all(
    satisfied.map((alert) => notifySeatOpen(context, alert, slot.day, schedule.timeZone)),
  );
}

export async function announceOpenSeats(context: Context, proId: string): Promise<void> {
  const alerts = await readAll(collection('seatAlerts').where('proId', '==', proId));
  if (alerts.length === 0) return;
  const schedule = await readSchedule(
    context,
    proId,
    getCoveringSpan(alerts.map(({ start }) => start)),
  ).catch(
    // A Refusal means that the pro is not bookable, so there are no seats to announce.
    (error: unknown) => (error instanceof Refusal ? null : Promise.reject(error)),
  );
  if (!schedule) return;
  const bySlot = [...grouped(alerts, ({ start }) => +start)];
  await Promise.all(
    bySlot.map(([ms, waiting]) => checkSlot(context, schedule, new Date(ms), waiting)),
  );
}

export const setSeatAlert = handler(
  'setSeatAlert',
  { roles: adultRoles, limit: { perHour: 120 } },
  async (context, { proId, start, seats, on }) => {
    const userId = context.caller.id;
    const id = `${userId}_${proId}_${+start}`;
    if (!on) return void (await ref('seatAlerts', id).delete());

    requireNotSelf(context, proId);
    const [schedule, storedAlert] = await Promise.all([
      readSchedule(context, proId, getCoveringSpan([start])),
      read(ref('seatAlerts', id)),
    ]);
    requireSlot(schedule, start, context.now);
    // `createdAt` is part of the notice's key, so a repeated call must keep it.
    const createdAt = storedAlert?.createdAt ?? context.now;
    const alert = { id, userId, proId, start, seats, createdAt };
    await ref('seatAlerts', id).set(alert);
    // A seat may have been released before the alert was stored.
    await checkSlot(context, schedule, start, [alert]);
  },
);

export const clearSeatAlerts = sweep({
  schedule: 'every 24 hours',
  due: (now) => collection('seatAlerts').where('start', '<', now),
  settle: (_, { id }) => ref('seatAlerts', id).delete(),
});

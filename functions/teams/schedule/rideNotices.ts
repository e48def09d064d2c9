import type { Child } from '../../../data/family/records';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import { findRideByChild } from '../../../domain/teams/schedule/involvement';
import type { Context } from '../../core/context';
import { readByIds } from '../../core/store';
import { notifyParticipants } from './eventNotices';

/** Tells the driver in whose car the child sat before the change, if there was one. */
export async function notifySeatReleased(context: Context, before: TeamEvent, child: Child) {
  const ride = findRideByChild(before, child.id);
  if (!ride) return;
  await notifyParticipants(context, before, [ride.driverId], {
    title: `${child.firstName} no longer needs a seat in your car`,
    aboutIds: [child.id],
  });
}

export async function notifyRideWithdrawn(context: Context, event: TeamEvent, childIds: string[]) {
  for (const child of await readByIds('children', childIds)) {
    await notifyParticipants(context, event, child.guardianIds, {
      title: `${child.firstName}’s ride is no longer available`,
      aboutIds: [child.id],
    });
  }
}

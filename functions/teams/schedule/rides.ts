import { adultRoles } from '../../../data/account/records';
import { findRideByDriver } from '../../../domain/teams/schedule/involvement';
import { upsertRideOffer, removeRider, addRider } from '../../../domain/teams/schedule/rides';
import { handler } from '../../core/handler';
import { updateOpenEvent, requireMemberEvent, requirePlayerEvent } from './eventAccess';
import { notifyParticipants } from './eventNotices';
import { notifySeatReleased, notifyRideWithdrawn } from './rideNotices';

const rideCallOptions = { roles: adultRoles, limit: { perHour: 120 } };

export const offerRide = handler(
  'offerRide',
  { roles: adultRoles },
  async (context, { eventId, ...offer }) => {
    await requireMemberEvent(context, eventId);
    await updateOpenEvent(context, eventId, ({ rides }) => ({
      rides: upsertRideOffer(rides, context.caller.id, offer),
    }));
  },
);

export const withdrawRide = handler(
  'withdrawRide',
  rideCallOptions,
  async (context, { eventId }) => {
    const driverId = context.caller.id;
    await requireMemberEvent(context, eventId);
    const before = await updateOpenEvent(context, eventId, ({ rides }) => ({
      rides: rides.filter((ride) => ride.driverId !== driverId),
    }));
    if (before)
      await notifyRideWithdrawn(
        context,
        before,
        findRideByDriver(before, driverId)?.childIds ?? [],
      );
  },
);

/** Only a child's own guardian puts them in a car. It also answers "going". */
export const takeSeat = handler('takeSeat', rideCallOptions, async (context, input) => {
  const { child } = await requirePlayerEvent(context, input);
  const before = await updateOpenEvent(context, input.eventId, ({ rides, answers }) => ({
    rides: addRider(rides, input.driverId, child.id),
    answers: { ...answers, [child.id]: 'going' },
  }));
  if (!before || findRideByDriver(before, input.driverId)?.childIds.includes(child.id)) return;
  await notifySeatReleased(context, before, child);
  await notifyParticipants(context, before, [input.driverId], {
    title: `${child.firstName} is riding with you`,
    aboutIds: [child.id],
  });
});

export const leaveSeat = handler('leaveSeat', rideCallOptions, async (context, input) => {
  const { child } = await requirePlayerEvent(context, input);
  const before = await updateOpenEvent(context, input.eventId, ({ rides }) => ({
    rides: removeRider(rides, child.id),
  }));
  if (before) await notifySeatReleased(context, before, child);
});

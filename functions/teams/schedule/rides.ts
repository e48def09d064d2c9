import { adultRoles } from '../../../data/account/records';
import { findRideByDriver } from '../../../domain/teams/schedule/involvement';
import { upsertRideOffer, removeRider, addRider } from '../../../domain/teams/schedule/rides';
import { handler } from '../../core/handler';
import { updateOpenEvent, requireMemberEvent, requirePlayerEvent } from './eventAccess';
import {
  listSeatReleaseSteps,
  notifyPlayerInvolvementStep,
  notifyRideWithdrawnStep,
} from './involvementNotices';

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
    await updateOpenEvent(
      context,
      eventId,
      ({ rides }) => ({ rides: rides.filter((ride) => ride.driverId !== driverId) }),
      (before) => {
        const riderIds = findRideByDriver(before, driverId)?.childIds ?? [];
        return riderIds.map((childId) =>
          notifyRideWithdrawnStep({ eventId, childId, actorId: driverId }),
        );
      },
    );
  },
);

/** Only a child's own guardian puts them in a car. It also answers "going". */
export const takeSeat = handler('takeSeat', rideCallOptions, async (context, input) => {
  const { eventId, childId, driverId } = input;
  await requirePlayerEvent(context, input);
  await updateOpenEvent(
    context,
    eventId,
    ({ rides, answers }) => ({
      rides: addRider(rides, driverId, childId),
      answers: { ...answers, [childId]: 'going' },
    }),
    (before) => {
      if (findRideByDriver(before, driverId)?.childIds.includes(childId)) return [];
      const action = { eventId, childId, actorId: context.caller.id };
      return [
        ...listSeatReleaseSteps(before, action),
        notifyPlayerInvolvementStep({ ...action, change: 'seatTaken', recipientIds: [driverId] }),
      ];
    },
  );
});

export const leaveSeat = handler('leaveSeat', rideCallOptions, async (context, input) => {
  const { eventId, childId } = input;
  await requirePlayerEvent(context, input);
  await updateOpenEvent(
    context,
    eventId,
    ({ rides }) => ({ rides: removeRider(rides, childId) }),
    (before) => listSeatReleaseSteps(before, { eventId, childId, actorId: context.caller.id }),
  );
});

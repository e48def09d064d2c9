import { Refusal } from '../../../data/refusal';
import type { RideFields } from '../../../data/teams/schedule/calls';
import type { Ride } from '../../../data/teams/schedule/records';
import { counted } from '../../words';
import { countFreeSeats } from './involvement';

export const removeRider = (rides: Ride[], childId: string): Ride[] =>
  rides.map((ride) => ({ ...ride, childIds: ride.childIds.filter((id) => id !== childId) }));

/** A driver has one car. Changing the offer keeps its riders. */
export function upsertRideOffer(rides: Ride[], driverId: string, offer: RideFields): Ride[] {
  const own = rides.find((ride) => ride.driverId === driverId);
  if (!own) return [...rides, { driverId, ...offer, childIds: [] }];
  if (offer.seats < own.childIds.length) {
    const sentence = `You already have ${counted(own.childIds.length, 'rider')}.`;
    throw new Refusal('seats-taken', sentence, 'seats');
  }
  return rides.map((ride) => (ride === own ? { ...own, ...offer } : ride));
}

/** A child has one seat, so taking another gives up the first. */
export function addRider(rides: Ride[], driverId: string, childId: string): Ride[] {
  const car = rides.find((ride) => ride.driverId === driverId);
  if (!car) throw new Refusal('ride-withdrawn', 'That ride is no longer offered.');
  if (car.childIds.includes(childId)) return rides;
  if (countFreeSeats(car) <= 0) throw new Refusal('ride-full', 'That car is full.');
  return removeRider(rides, childId).map((ride) =>
    ride.driverId === driverId ? { ...ride, childIds: [...ride.childIds, childId] } : ride,
  );
}

/** Who has answered, drives, rides or helps at an event. */
import type { Team } from '../../../data/teams/records';
import type { Ride, TeamEvent } from '../../../data/teams/schedule/records';
import { unique } from '../../lists';

export type Involvement = Pick<TeamEvent, 'answers' | 'rides' | 'duties'>;

/** Answers, rides and duties can change until the event is over or cancelled. */
export const isOpen = (event: Pick<TeamEvent, 'status' | 'end'>, now: Date): boolean =>
  event.status === 'scheduled' && now < event.end;

/** An upcoming event that families can see must be cancelled first, so that they are notified. */
export const canDeleteEvent = (event: TeamEvent, team: Team, now: Date): boolean =>
  !isOpen(event, now) || team.guardianIds.length === 0;

export const countFreeSeats = (ride: Ride): number => ride.seats - ride.childIds.length;

export const findRideByChild = ({ rides }: Involvement, childId: string): Ride | undefined =>
  rides.find((ride) => ride.childIds.includes(childId));

export const findRideByDriver = ({ rides }: Involvement, uid: string): Ride | undefined =>
  rides.find((ride) => ride.driverId === uid);

export const getUnansweredChildIds = (
  event: Pick<TeamEvent, 'status' | 'answers'>,
  childIds: readonly string[],
): string[] => (event.status === 'cancelled' ? [] : childIds.filter((id) => !event.answers[id]));

/** Describes the rides and duties of `uid` and their `childIds`, for a calendar item. */
export function getInvolvementLabels(
  event: Involvement,
  uid: string,
  childIds: readonly string[],
): string[] {
  const duties = event.duties.filter((duty) => duty.volunteerId === uid).map(({ label }) => label);
  return [
    findRideByDriver(event, uid) ? 'You’re driving' : '',
    childIds.some((childId) => findRideByChild(event, childId)) ? 'Ride arranged' : '',
    duties.length > 0 ? `Your ${duties.length > 1 ? 'duties' : 'duty'}: ${duties.join(', ')}` : '',
  ].filter(Boolean);
}

export const getInvolvedIds = ({ answers, rides, duties }: Involvement): string[] =>
  unique([
    ...Object.keys(answers),
    ...rides.flatMap((ride) => [ride.driverId, ...ride.childIds]),
    ...duties.flatMap((duty) => duty.volunteerId ?? []),
  ]);

/** Keeps only the ids that pass `shouldKeep`. Removing a driver removes their ride. */
export const filterInvolvement = (
  event: Involvement,
  shouldKeep: (id: string) => boolean,
): Involvement => ({
  answers: Object.fromEntries(Object.entries(event.answers).filter(([id]) => shouldKeep(id))),
  rides: event.rides
    .filter((ride) => shouldKeep(ride.driverId))
    .map((ride) => ({ ...ride, childIds: ride.childIds.filter(shouldKeep) })),
  duties: event.duties.map((duty) =>
    duty.volunteerId && !shouldKeep(duty.volunteerId) ? { ...duty, volunteerId: null } : duty,
  ),
});

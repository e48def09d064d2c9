/** Notice and thread text for each change. It has no names, so erasure need not edit it. */
import type { Booking, BookingSide, ChangeKind } from '../../data/booking/records';
import { formatWhen } from '../timeLabels';

export interface ChangeText {
  title: string;
  text: string;
  /** The sides that get a notice. Both sides see `text` in the thread. */
  recipients: BookingSide[];
}

const addressToPro = (title: string, text: string): ChangeText => ({
  title,
  text,
  recipients: ['pro'],
});

const addressToFamily = (title: string, text: string): ChangeText => ({
  title,
  text,
  recipients: ['family'],
});

const addressToBoth = (title: string, text: string): ChangeText => ({
  title,
  text,
  recipients: ['pro', 'family'],
});

const getProNoun = ({ kind }: Booking): string => (kind === 'media' ? 'media pro' : 'trainer');

function describeCancellation(booking: Booking, when: string): ChangeText {
  const title = booking.lateCancellation ? 'Late cancellation' : 'Booking cancelled';
  const verb = booking.lateCancellation ? 'Cancelled late' : 'Cancelled';
  if (booking.closedBy === 'family') return addressToBoth(title, `${verb} by the family: ${when}.`);
  return booking.closedBy === 'pro'
    ? addressToFamily(title, `${verb} by the ${getProNoun(booking)}: ${when}.`)
    : addressToFamily(title, `Cancelled because this pro is no longer on Pinnie: ${when}.`);
}

export function describeChange(
  booking: Booking,
  lastChange: NonNullable<Booking['lastChange']>,
): ChangeText {
  const { start, move, timeZone } = booking;
  const first = formatWhen(start, timeZone);
  const when =
    lastChange.sessionCount > 1
      ? `${lastChange.sessionCount} weekly sessions from ${first}`
      : first;
  const stays = `The session stays on ${when}.`;
  switch (lastChange.kind) {
    case 'requested':
      return addressToPro('New booking request', `Requested: ${when}.`);
    case 'confirmed':
      return addressToFamily('Booking confirmed', `Confirmed: ${when}.`);
    case 'autoConfirmed':
      return addressToPro('A regular has booked', `Confirmed automatically: ${when}.`);
    case 'declined':
      return addressToFamily('Request declined', `Declined: ${when}.`);
    case 'expired':
      return addressToBoth(
        'Request expired',
        `Declined because it wasn’t answered in time: ${when}.`,
      );
    case 'cancelled':
      return describeCancellation(booking, when);
    case 'feeKept':
      return addressToFamily('Late cancellation charged', `The invoice still stands for ${when}.`);
    case 'feeWaived':
      return addressToFamily('Charge waived', `There is no charge for ${when}.`);
    case 'moveRequested': {
      const requestedTime = formatWhen(move?.start ?? start, timeZone);
      return addressToPro(
        'Request to move a session',
        `Asked to move from ${when} to ${requestedTime}.`,
      );
    }
    case 'moved':
      return addressToFamily('Session moved', `Moved to ${when}.`);
    case 'autoMoved':
      return addressToBoth('Session moved', `Moved to ${when}.`);
    case 'moveDeclined':
      return addressToFamily('Move declined', `The move was declined. ${stays}`);
    case 'moveWithdrawn':
      return addressToPro('Move withdrawn', `The request to move was withdrawn. ${stays}`);
    case 'moveExpired':
      return addressToBoth('Move expired', `The move wasn’t answered in time. ${stays}`);
  }
}

const seatPreservingChanges: ChangeKind[] = [
  'requested',
  'confirmed',
  'autoConfirmed',
  'feeKept',
  'feeWaived',
];

export const canFreeSeats = (kind: ChangeKind): boolean => !seatPreservingChanges.includes(kind);

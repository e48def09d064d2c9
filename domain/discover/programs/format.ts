import type { Registration } from '../../../data/discover/programs/records';
import type { Listing } from '../../../data/discover/records';
import { counted } from '../../words';
import { countOpenSpots } from './enrollment';
import { isFeeRetained, isSelective } from './signUp';

/** The title and message that explain a registration's status to the family. */
export function describeStatus({ status, cause, childName, program, teamId }: Registration) {
  if (cause === 'cancellation') {
    return {
      title: `${childName}’s program was cancelled`,
      message: 'It is no longer going ahead on Pinnie. You owe nothing more for it.',
    };
  }
  if (cause === 'closure') {
    return { title: `${childName}’s sign-up is closed`, message: 'This program has finished.' };
  }
  if (cause === 'roster') {
    return {
      title: `${childName} is no longer on the team`,
      message: 'You can sign up again while registration is open.',
    };
  }
  const promotionTitle = cause === 'waitlist' && `A spot opened for ${childName}`;
  return {
    submitted: {
      title: promotionTitle || `${childName} is signed up`,
      message:
        program.type === 'tryout'
          ? 'Come to the tryout. We’ll tell you when the coach has decided.'
          : 'A spot is held while the organizer decides. You pay nothing until then.',
    },
    accepted: {
      title: promotionTitle || `${childName} ${teamId ? 'made the team' : 'is in'}`,
      message: teamId
        ? 'The team’s schedule and announcements are now yours to follow.'
        : `The spot is confirmed${program.startDate ? ', and the dates are on your calendar' : ''}.`,
    },
    waitlisted: {
      title: `${childName} is on the waitlist`,
      message: 'When a spot opens it goes to the first in line, and we’ll tell you right away.',
    },
    declined: {
      title: `No spot for ${childName} this time`,
      message: 'The organizer couldn’t offer one. Discover has more programs near you.',
    },
    withdrawn: {
      title: `${childName} was withdrawn`,
      message: 'You can sign up again while registration is open.',
    },
  }[status];
}

export function formatSignUpAction(listing: Listing): string {
  if (countOpenSpots(listing) <= 0) return 'Join the waitlist';
  return listing.type === 'tryout' ? 'Tryout sign-up' : 'Register';
}

/** The warning for a sign-up that has more children than `listing` has open spots. */
export function describeWaitlist(listing: Listing): string {
  const openSpotCount = countOpenSpots(listing);
  if (openSpotCount > 0) {
    return `Only ${counted(openSpotCount, 'spot')} left. Children are placed in the order you pick them, and the rest join the waitlist.`;
  }
  return isSelective(listing)
    ? 'Every spot is taken. The waitlist is first come, first served, and we’ll tell you when a spot opens.'
    : 'Every spot is taken. When one opens, the first in line is accepted automatically, and has at least a day to withdraw for free.';
}

/** What withdrawing at `now` does to the spot and the fee. */
export function describeWithdrawal(registration: Registration, now: Date): string {
  const { status, invoiceId, joinedRoster, childName } = registration;
  if (status === 'waitlisted') return 'If you sign up again, you start at the end of the line.';
  const spotText = joinedRoster
    ? `${childName} leaves the team, and the spot can go to another child.`
    : 'The spot can go to another child.';
  if (status !== 'accepted' || !invoiceId) return spotText;
  return isFeeRetained(registration, now)
    ? `${spotText} The fee still applies, unless the organizer waives it.`
    : `${spotText} Your invoice is voided, or marked for a refund if you have paid.`;
}

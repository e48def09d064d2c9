import type { Registration } from '../../../data/discover/programs/records';

/** The title and message that explain a registration's status to the family. */
export function describeStatus({ status, cause, childName, program, teamId }: Registration) {
  if (cause === 'cancellation') {
    return {
      title: `${childName}’s program was cancelled`,
      message: 'It is no longer going ahead on Pinnie. You owe nothing more for it.',
    };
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

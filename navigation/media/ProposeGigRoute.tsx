import { useState } from 'react';
import { watchOpenBookings } from '../../api/booking/bookings';
import { call } from '../../api/call';
import { watchListing } from '../../api/discover/listings';
import { AwaitRecord } from '../../components';
import type { Listing } from '../../data/discover/records';
import type { Child } from '../../data/family/records';
import { allLoaded, mapLoadable } from '../../data/loadable';
import type { GigFields } from '../../data/media/gigFields';
import { getGigPriceCents, findGigRefusal } from '../../domain/booking/gigs';
import { omitBookingHolds } from '../../domain/booking/holds';
import { isOpenToFamilies } from '../../domain/discover/visibility';
import {
  buildEmptyProposal,
  buildGameProposal,
  getProposedSpan,
} from '../../domain/media/proposal';
import { getOwnPlayers } from '../../domain/teams/schedule/eventView';
import { shiftDay, type Span } from '../../domain/time';
import { useAccount } from '../../hooks/account/useAccount';
import { useCommitments } from '../../hooks/booking/useCommitments';
import { useChildren } from '../../hooks/family/useChildren';
import { useEventView } from '../../hooks/teams/schedule/useEventView';
import { useDraftId } from '../../hooks/useDraftId';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { ProposeGigScreen, proposeGigTitle } from '../../screens/media/ProposeGigScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';

interface Participants {
  listing: Listing;
  familyChildren: Child[];
}

export function ProposeGigRoute({ route }: RouteProps<'ProposeGig'>) {
  const { proId, eventId } = route.params;
  const state = mapLoadable(
    allLoaded({ listing: useLive(watchListing(proId)), familyChildren: useChildren() }),
    ({ listing, familyChildren }) =>
      listing?.type === 'media' ? { listing, familyChildren } : null,
  );
  return (
    <AwaitRecord title={proposeGigTitle} state={state}>
      {(participants) =>
        eventId ? (
          <GameProposal {...participants} eventId={eventId} />
        ) : (
          <Proposal
            {...participants}
            timeZone={participants.listing.timeZone}
            initialValues={buildEmptyProposal(participants.familyChildren.map(({ id }) => id))}
          />
        )
      }
    </AwaitRecord>
  );
}

/** Prefills the proposal from the game `eventId` and the user's children on its roster. */
function GameProposal({ eventId, ...participants }: Participants & { eventId: string }) {
  return (
    <AwaitRecord title={proposeGigTitle} state={useEventView(eventId)}>
      {(view) => {
        const childIds = getOwnPlayers(view).map(({ childId }) => childId);
        return (
          <Proposal
            {...participants}
            eventId={eventId}
            timeZone={view.event.timeZone}
            initialValues={buildGameProposal(view.event, childIds)}
          />
        );
      }}
    </AwaitRecord>
  );
}

interface ProposalProps extends Participants {
  eventId?: string;
  timeZone: string;
  initialValues: GigFields;
}

function Proposal({ eventId, ...screenProps }: ProposalProps) {
  const { listing, timeZone, initialValues } = screenProps;
  const navigation = useAppNavigation();
  const { user } = useAccount();
  const now = useNow();
  const bookingId = useDraftId();
  const [day, setDay] = useState(initialValues.day);
  // Adjacent days are included because a gig can cross midnight in the pro's time zone.
  const days = day ? { first: shiftDay(day, -1), last: shiftDay(day, 1) } : null;
  const familyBookings = useLive(watchOpenBookings('family', user.id)).data ?? [];
  const commitments = useCommitments(listing.ownerId, days).data;

  function getConflictMessage(span: Span): string | undefined {
    if (!commitments) return undefined;
    // The hold of this request appears before `createBooking` resolves.
    const submittedBookings = familyBookings.filter(({ id }) => id === bookingId);
    const holds = omitBookingHolds(commitments.holds, submittedBookings);
    return findGigRefusal(span, { ...commitments, holds, timeZone: listing.timeZone }, now)
      ?.message;
  }

  async function sendRequest(fields: GigFields) {
    const span = getProposedSpan(fields, timeZone);
    await call('createBooking', {
      bookingId,
      proId: listing.ownerId,
      kind: 'media',
      childIds: fields.childIds,
      start: span.start.toISOString(),
      end: span.end.toISOString(),
      place: fields.place,
      note: fields.note,
      eventId,
      quotedCents: getGigPriceCents(listing.feeCents, span),
    });
    navigation.replace('Booking', { bookingId });
  }

  return (
    <ProposeGigScreen
      {...screenProps}
      acceptsBookings={isOpenToFamilies(listing, now) && listing.ownerId !== user.id}
      now={now}
      getConflictMessage={getConflictMessage}
      onDayChange={setDay}
      onAddChild={() => navigation.navigate('AddChild')}
      onSubmit={sendRequest}
    />
  );
}

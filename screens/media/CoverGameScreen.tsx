import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { Facts, List, Outcome, Screen, Section } from '../../components';
import { BookingRow } from '../../components/booking/BookingRow';
import { AvailableProCard } from '../../components/media/AvailableProCard';
import type { Booking } from '../../data/booking/records';
import type { NearbyListing } from '../../data/discover/search';
import type { Loadable } from '../../data/loadable';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { coverageRadiusMiles, getCoverageSpan } from '../../domain/media/coverage';
import { formatEventDays, formatEventTime } from '../../domain/teams/schedule/eventLabels';
import { formatEventTitle } from '../../domain/teams/schedule/title';

interface CoverGameScreenProps {
  game: TeamEvent;
  /** If set, the screen shows this message instead of `pros`. */
  coverageError: string | null;
  /** The family's requested or confirmed gigs for `game`. */
  openGigs: Booking[];
  pros: Loadable<NearbyListing[]>;
  viewerId: string;
  now: Date;
  onOpenBooking: (bookingId: string) => void;
  onOpenPortfolio: (proId: string) => void;
  onRequest: (proId: string) => void;
}

export function CoverGameScreen(props: CoverGameScreenProps) {
  const { game, coverageError, openGigs, pros, viewerId, now } = props;
  const header = { title: 'Cover this game', subtitle: formatEventTitle(game) };

  const openGigsSection = openGigs.length > 0 && (
    <Section title="Your coverage">
      {openGigs.map((gig) => (
        <BookingRow
          key={gig.id}
          booking={gig}
          viewerId={viewerId}
          now={now}
          onPress={() => props.onOpenBooking(gig.id)}
        />
      ))}
    </Section>
  );

  if (coverageError) {
    return (
      <Screen {...header}>
        <Outcome muted icon={CameraOff} title="Not open for coverage" message={coverageError} />
        {openGigsSection}
      </Screen>
    );
  }
  return (
    <Screen fixed {...header}>
      <List
        state={pros}
        header={
          <>
            <Facts
              rows={{
                Date: formatEventDays(game),
                Time: formatEventTime(game),
                Place: game.location,
              }}
            />
            {openGigsSection}
            <Section title="Free for the whole game" />
          </>
        }
        empty={{
          icon: Camera,
          title: openGigs.length > 0 ? 'Nobody else is free then' : 'Nobody is free then',
          message: `We looked within ${coverageRadiusMiles} miles of your ZIP code. Plans change, so check again closer to the day.`,
          action: { label: 'Check again', onPress: pros.retry },
        }}
        renderItem={(listing) => (
          <AvailableProCard
            listing={listing}
            span={getCoverageSpan(game)}
            onOpenPortfolio={() => props.onOpenPortfolio(listing.ownerId)}
            onRequest={() => props.onRequest(listing.ownerId)}
          />
        )}
      />
    </Screen>
  );
}

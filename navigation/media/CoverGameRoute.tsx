import { watchAvailablePros, watchGameGigs } from '../../api/media/coverage';
import { watchEvent } from '../../api/teams/schedule/events';
import { AwaitRecord } from '../../components';
import { mapLoadable } from '../../data/loadable';
import type { TeamEvent } from '../../data/teams/schedule/records';
import { isOpenAt } from '../../domain/booking/status';
import { getCoverageError } from '../../domain/media/coverage';
import { useAccount } from '../../hooks/account/useAccount';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { CoverGameScreen } from '../../screens/media/CoverGameScreen';
import type { RouteProps } from '../types';
import { useAppNavigation } from '../useAppNavigation';

export function CoverGameRoute({ route }: RouteProps<'CoverGame'>) {
  return (
    <AwaitRecord title="Cover this game" state={useLive(watchEvent(route.params.eventId))}>
      {(game) => <GameCoverage game={game} />}
    </AwaitRecord>
  );
}

function GameCoverage({ game }: { game: TeamEvent }) {
  const { navigate } = useAppNavigation();
  const { user } = useAccount();
  const now = useNow();
  const coverageError = getCoverageError(game, now);
  const availablePros = useLive(coverageError ? null : watchAvailablePros(user.zip, game));
  const gigs = useLive(watchGameGigs(user.id, game.id));
  const openGigs = gigs.data?.filter((gig) => isOpenAt(gig, now)) ?? [];
  // `availablePros` is fetched once, so it can still contain a pro requested since then.
  const excludedProIds = [user.id, ...openGigs.map((gig) => gig.proId)];

  return (
    <CoverGameScreen
      game={game}
      coverageError={coverageError}
      openGigs={openGigs}
      pros={mapLoadable(availablePros, (listings) =>
        listings.filter(({ ownerId }) => !excludedProIds.includes(ownerId)),
      )}
      viewerId={user.id}
      now={now}
      onOpenBooking={(bookingId) => navigate('Booking', { bookingId })}
      onOpenPortfolio={(proId) => navigate('Portfolio', { proId })}
      onRequest={(proId) => navigate('ProposeGig', { proId, eventId: game.id })}
    />
  );
}

import { pathTo } from '../../data/links';
import { isOpenAt } from '../../domain/booking/status';
import { buildGameChangeNotice, getScheduleKey } from '../../domain/media/coverage';
import { listAdultIds } from '../../domain/teams/roster';
import { notify } from '../core/notify';
import { collection, read, readAll, ref } from '../core/store';
import { onWrite } from '../core/trigger';
import { postBookingUpdate } from '../messages/bookingThread';
import { readTeam } from '../teams/access';

/** Notifies both sides of each open gig when its game moves, is cancelled or is restored. */
export const onCoveredGameChanged = onWrite('events', async (context, { before, after, id }) => {
  if (!before || getScheduleKey(before) === getScheduleKey(after)) return;
  const gigs = await readAll(collection('bookings').where('eventId', '==', id));
  const openGigs = gigs.filter((gig) => isOpenAt(gig, context.now));
  if (openGigs.length === 0) return;

  const [currentGame, team] = await Promise.all([read(ref('events', id)), readTeam(before.teamId)]);
  // If `after` is stale, the invocation for the newer write sends the notice.
  if (getScheduleKey(currentGame) !== getScheduleKey(after)) return;

  // A gig outlives its deleted game, whose id another team could reuse.
  const memberIds = listAdultIds(team);
  const teamGigs = openGigs.filter((gig) => gig.guardianIds.some((uid) => memberIds.includes(uid)));
  const notice = buildGameChangeNotice(before, after);
  for (const gig of teamGigs) {
    const key = `game-changed/${gig.id}/${before.sequence}`;
    await notify(context, [gig.proId, ...gig.guardianIds], {
      ...notice,
      key,
      topic: 'bookings',
      path: pathTo('Booking', gig.id),
      aboutIds: gig.childIds,
    });
    await postBookingUpdate(context, gig, key, notice.body);
  }
});

import { watchBookings } from '../../api/booking/bookings';
import { known } from '../../api/source';
import type { Booking } from '../../data/booking/records';
import { allLoaded, mapLoadable, type Loadable } from '../../data/loadable';
import { isBookableRole } from '../../domain/booking/sides';
import { groupRequests } from '../../domain/booking/series';
import { isOpenAt } from '../../domain/booking/status';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';
import { useNow } from '../useNow';

const limitPerSide = 5;
const none = known<Booking[]>('bookings/none', []);

/** Pending requests to the user as a pro, then those of their family. One item per series. */
export function useOpenRequests(): Loadable<Booking[]> {
  const { id, role } = useAccount().user;
  const now = useNow();
  const state = allLoaded({
    toMe: useLive(
      isBookableRole(role) ? watchBookings('pro', id, 'requested', limitPerSide) : none,
    ),
    ours: useLive(role === 'child' ? none : watchBookings('family', id, 'requested', limitPerSide)),
  });
  return mapLoadable(state, ({ toMe, ours }) =>
    groupRequests([...toMe, ...ours].filter((one) => isOpenAt(one, now))).map(({ first }) => first),
  );
}

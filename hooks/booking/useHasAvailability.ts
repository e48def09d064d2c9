import { watchWindows } from '../../api/booking/schedule';
import { known } from '../../api/source';
import type { Availability } from '../../data/booking/records';
import { mapLoadable, type Loadable } from '../../data/loadable';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';

const none = known<Availability[]>('availability/none', []);

/** Whether the signed-in trainer has weekly hours. False for anyone else. */
export function useHasAvailability(): Loadable<boolean> {
  const { id, role } = useAccount().user;
  const windows = useLive(role === 'trainer' ? watchWindows(id, 1) : none);
  return mapLoadable(windows, ({ length }) => length > 0);
}

import { useFeedback } from '../../components';
import { useAccount } from '../../hooks/account/useAccount';
import { useRunningSync } from '../../hooks/calendar/useRunningSync';
import { usePreferences } from '../../stores/preferences';

/** Draws nothing. While "Sync to device" is on, it keeps the phone's calendar up to date. */
export function CalendarSync() {
  const uid = useAccount().user.id;
  return usePreferences((state) => state.syncedUid === uid) ? <Running /> : null;
}

function Running() {
  useRunningSync(useFeedback().showFailure);
  return null;
}

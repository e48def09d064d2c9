import { useEffect, useEffectEvent } from 'react';
import { Refusal } from '../../data/refusal';
import { daysOfMonths, spanCovering } from '../../domain/calendar/days';
import { discardCalendar, syncCalendar } from '../../domain/calendar/sync';
import { useIdentity } from '../../stores/identity';
import { usePreferences } from '../../stores/preferences';
import { useDevice } from '../handedIn';
import { useToday } from '../useToday';
import { useCalendarItems } from './useCalendarItems';
import { useHousehold } from './useHousehold';

const syncedMonths = 14;

/** Keeps the phone's calendar up to date for as long as it is mounted. */
export function useRunningSync(onFailure: (error: unknown) => void): void {
  const { phoneCalendar } = useDevice();
  const household = useHousehold();
  const span = spanCovering(daysOfMonths(useToday().slice(0, 7), syncedMonths));
  const { data: items, error } = useCalendarItems(household, { span });
  const names = household.data?.names;

  const sync = useEffectEvent(async () => {
    if (!items || !names || error || (await phoneCalendar.access()) !== 'granted') return;
    await syncCalendar(phoneCalendar, items, names, new Date()).catch(() =>
      onFailure(new Refusal('sync-failed', 'Pinnie could not update your phone’s calendar.')),
    );
  });
  // The items are made anew as the clock moves; only a change in them is worth a sync.
  const content = JSON.stringify([items, names, error]);
  useEffect(() => void sync(), [content]);
}

/** Takes the synced calendar off the phone once its account is no longer the one signed in. */
export function useDiscardSyncOnSignOut(): void {
  const { phoneCalendar, crashReports } = useDevice();
  const identity = useIdentity((state) => state.identity);
  const syncedUid = usePreferences((state) => state.syncedUid);
  useEffect(() => {
    if (identity === undefined || !syncedUid || syncedUid === identity?.uid) return;
    discardCalendar(phoneCalendar).then(
      () => usePreferences.setState({ syncedUid: null }),
      crashReports.report,
    );
  }, [identity, syncedUid, phoneCalendar, crashReports]);
}

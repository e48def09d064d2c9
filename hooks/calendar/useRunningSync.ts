import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { Refusal } from '../../data/refusal';
import { daysOfMonths, spanCovering } from '../../domain/calendar/days';
import { discardCalendar, syncCalendar } from '../../domain/calendar/sync';
import { useIdentity } from '../../stores/identity';
import { usePreferences } from '../../stores/preferences';
import { useDevice } from '../handedIn';
import { useToday } from '../useToday';
import { useCalendarItems } from './useCalendarItems';
import { useHousehold } from './useHousehold';

const syncedMonthCount = 14;

/** Keeps the phone's calendar up to date while mounted. */
export function useRunningSync(onFailure: (error: unknown) => void): void {
  const { phoneCalendar, crashReports } = useDevice();
  const household = useHousehold();
  const span = spanCovering(daysOfMonths(useToday().slice(0, 7), syncedMonthCount));
  const { data: items, error } = useCalendarItems(household, { span });
  const names = household.data?.names;

  const runSync = useEffectEvent(async () => {
    if (!items || !names || error) return;
    try {
      if ((await phoneCalendar.getAccess()) !== 'granted') return;
      await syncCalendar(phoneCalendar, items, names, new Date());
    } catch (cause) {
      crashReports.report(cause);
      onFailure(new Refusal('sync-failed', 'Pinnie could not update your phone’s calendar.'));
    }
  });

  // `items` is rebuilt on every clock tick, so the effect depends on its content instead.
  const contentKey = JSON.stringify([items, names, error]);
  useEffect(() => void runSync(), [contentKey]);

  // Retries a failed sync, and resumes after the permission is restored in the phone's Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void runSync();
    });
    return () => subscription.remove();
  }, []);
}

/** Removes the synced entries once their account is no longer signed in. */
export function useDiscardSyncOnSignOut(): void {
  const { phoneCalendar, crashReports } = useDevice();
  const identity = useIdentity((state) => state.identity);
  const syncedUid = usePreferences((state) => state.syncedUid);
  useEffect(() => {
    if (identity === undefined || !syncedUid || syncedUid === identity?.uid) return;
    discardCalendar(phoneCalendar, new Date()).then(
      () => usePreferences.setState({ syncedUid: null }),
      crashReports.report,
    );
  }, [identity, syncedUid, phoneCalendar, crashReports]);
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CalendarAccess } from '../../data/calendar/phoneCalendar';
import { discardCalendar } from '../../domain/calendar/sync';
import { usePreferences } from '../../stores/preferences';
import { useAccount } from '../account/useAccount';
import { useDevice } from '../handedIn';

/** The "Sync to device" switch. While `watching`, it follows the phone's permission. */
export function useSyncSwitch(watching: boolean) {
  const { phoneCalendar } = useDevice();
  const uid = useAccount().user.id;
  const chosen = usePreferences((state) => state.syncedUid === uid);
  const [access, setAccess] = useState<CalendarAccess>('askable');

  useEffect(() => {
    if (!watching) return;
    const check = () => void phoneCalendar.access().then(setAccess);
    // Permission is changed in the phone's Settings, so look again on coming back.
    const returning = AppState.addEventListener('change', check);
    check();
    return () => returning.remove();
  }, [watching, phoneCalendar]);

  async function onChange(on: boolean) {
    const answer = on ? await phoneCalendar.requestAccess() : access;
    setAccess(on && answer !== 'granted' ? 'denied' : answer);
    usePreferences.setState({ syncedUid: on && answer === 'granted' ? uid : null });
    if (!on) await discardCalendar(phoneCalendar);
  }

  return { access, on: chosen && access === 'granted', onChange };
}

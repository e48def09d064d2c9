import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { CalendarAccess } from '../../data/calendar/phoneCalendar';
import { discardCalendar } from '../../domain/calendar/sync';
import { usePreferences } from '../../stores/preferences';
import { useAccount } from '../account/useAccount';
import { useDevice } from '../handedIn';

/** State of the "Sync to device" switch. The permission is checked only while `isVisible`. */
export function useSyncSwitch(isVisible: boolean) {
  const { phoneCalendar } = useDevice();
  const uid = useAccount().user.id;
  const isChosen = usePreferences((state) => state.syncedUid === uid);
  const [access, setAccess] = useState<CalendarAccess>('askable');

  useEffect(() => {
    if (!isVisible) return;
    const refreshAccess = () => void phoneCalendar.getAccess().then(setAccess);
    // The user can change the permission in the phone's Settings while the app is in the background.
    const subscription = AppState.addEventListener('change', refreshAccess);
    refreshAccess();
    return () => subscription.remove();
  }, [isVisible, phoneCalendar]);

  async function enableSync() {
    const isGranted = (await phoneCalendar.requestAccess()) === 'granted';
    setAccess(isGranted ? 'granted' : 'denied');
    usePreferences.setState({ syncedUid: isGranted ? uid : null });
  }

  async function disableSync() {
    usePreferences.setState({ syncedUid: null });
    await discardCalendar(phoneCalendar, new Date());
  }

  return {
    access,
    isEnabled: isChosen && access === 'granted',
    onChange: (isEnabled: boolean) => (isEnabled ? enableSync() : disableSync()),
    onOpenSettings: () => phoneCalendar.openSettings(),
  };
}

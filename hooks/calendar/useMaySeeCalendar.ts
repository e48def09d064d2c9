import { useEffect } from 'react';
import { calendarCopies } from '../../api/calendar/sources';
import { removeCopiesUnder } from '../../stores/storedCopies';
import { useAccount } from '../account/useAccount';

/** False for a child whose calendar is off, whose stored copy then goes at once. */
export function useMaySeeCalendar(): boolean {
  const { id: uid, child } = useAccount().user;
  const allowed = child?.permissions.calendar ?? true;
  useEffect(() => {
    if (!allowed) void removeCopiesUnder(uid, calendarCopies);
  }, [uid, allowed]);
  return allowed;
}

import { useEffect, useEffectEvent } from 'react';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import type { MarksByPlayer } from '../../../domain/teams/schedule/attendance';
import { readCopy, removeCopy, writeCopy } from '../../../stores/storedCopies';
import { getUnsavedMarksKey } from '../../../stores/teams/unsavedMarks';
import { useAccount } from '../../account/useAccount';

/**
 * Keeps `unsavedMarks` on the phone while the screen is open. Leaving the screen removes the
 * copy but closing the app does not, so the next mount passes it to `onRestore`.
 */
export function useMarksBackup(
  event: TeamEvent,
  unsavedMarks: MarksByPlayer,
  onRestore: (restoredMarks: MarksByPlayer) => void,
): void {
  const uid = useAccount().user.id;
  const storageKey = getUnsavedMarksKey(event);
  const restoreMarks = useEffectEvent(onRestore);

  useEffect(() => {
    readCopy<MarksByPlayer>(uid, storageKey)
      .then((storedMarks) => storedMarks && restoreMarks(storedMarks))
      .catch(console.warn);
  }, [uid, storageKey]);

  useEffect(() => {
    if (Object.keys(unsavedMarks).length === 0) return;
    writeCopy(uid, storageKey, unsavedMarks).catch(console.warn);
    return () => void removeCopy(uid, storageKey).catch(console.warn);
  }, [uid, storageKey, unsavedMarks]);
}

import { useMemo, useRef, useState } from 'react';
import { call } from '../../../api/call';
import { watchEventMarks } from '../../../api/teams/schedule/attendance';
import { mapLoadable } from '../../../data/loadable';
import { sentenceFor } from '../../../data/refusal';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import type { MarksByPlayer } from '../../../domain/teams/schedule/attendance';
import { useLive } from '../../useLive';
import { useMarksBackup } from './useMarksBackup';

/** A later entry of `changeSets` overrides an earlier one. */
const mergeMarks = (changeSets: MarksByPlayer[]): MarksByPlayer => Object.assign({}, ...changeSets);

const omitChangedPlayers = (marks: MarksByPlayer, changes: MarksByPlayer): MarksByPlayer =>
  Object.fromEntries(Object.entries(marks).filter(([playerId]) => !(playerId in changes)));

const hasMarks = (marks: MarksByPlayer) => Object.keys(marks).length > 0;

const restoredMessage = 'Pinnie closed before your last marks were sent.';

/** An event's marks. Changes show at once and are sent in order. A failed one joins the next send. */
export function useAttendanceSheet(event: TeamEvent, onError: (error: unknown) => void) {
  const stored = useLive(watchEventMarks(event));
  const [unsavedChanges, setUnsavedChanges] = useState<MarksByPlayer[]>([]);
  const [saveError, setSaveError] = useState<string | null>(null);
  const failedChanges = useRef<MarksByPlayer[]>([]);
  const lastSend = useRef(Promise.resolve());

  // Only `retrySave` sends these, because another coach may have marked the same players since.
  const [restoredMarks, setRestoredMarks] = useState<MarksByPlayer>({});
  const unsavedMarks = useMemo(
    () => mergeMarks([restoredMarks, ...unsavedChanges]),
    [restoredMarks, unsavedChanges],
  );
  useMarksBackup(event, unsavedMarks, setRestoredMarks);

  async function sendChanges(changes: MarksByPlayer): Promise<void> {
    const batch = [...failedChanges.current, changes];
    const marks = Object.entries(mergeMarks(batch)).map(([playerId, mark]) => ({ playerId, mark }));
    try {
      if (marks.length > 0) await call('markAttendance', { eventId: event.id, marks });
      failedChanges.current = [];
      setUnsavedChanges((all) => all.filter((other) => !batch.includes(other)));
      setSaveError(null);
    } catch (error) {
      failedChanges.current = batch;
      setSaveError(sentenceFor(error));
      onError(error);
    }
  }

  function saveMarks(changes: MarksByPlayer): Promise<void> {
    setRestoredMarks((current) => omitChangedPlayers(current, changes));
    setUnsavedChanges((all) => [...all, changes]);
    lastSend.current = lastSend.current.then(() => sendChanges(changes));
    return lastSend.current;
  }

  const marks = mapLoadable(stored, (records) =>
    mergeMarks([...records.map(({ playerId, mark }) => ({ [playerId]: mark })), unsavedMarks]),
  );
  return {
    marks,
    isFromServer: stored.isFromServer,
    hasUnsavedMarks: hasMarks(unsavedMarks),
    saveError: saveError ?? (hasMarks(restoredMarks) ? restoredMessage : null),
    saveMarks,
    retrySave: () => saveMarks(restoredMarks),
  };
}

import { useRef, useState } from 'react';
import { call } from '../../../api/call';
import { watchEventMarks } from '../../../api/teams/schedule/attendance';
import { mapLoadable } from '../../../data/loadable';
import type { TeamEvent } from '../../../data/teams/schedule/records';
import type { MarksByPlayer } from '../../../domain/teams/schedule/attendance';
import { useLive } from '../../useLive';

/** An event's marks. A tap shows at once, is sent in its turn, and is taken back if it fails. */
export function useAttendanceSheet(event: TeamEvent) {
  const stored = useLive(watchEventMarks(event));
  const [unsent, setUnsent] = useState<MarksByPlayer[]>([]);
  const lastSend = useRef<Promise<unknown>>(Promise.resolve());

  function save(changes: MarksByPlayer): Promise<void> {
    const marks = Object.entries(changes).map(([playerId, mark]) => ({ playerId, mark }));
    setUnsent((all) => [...all, changes]);
    const send = lastSend.current
      .then(() => call('markAttendance', { eventId: event.id, marks }))
      .finally(() => setUnsent((all) => all.filter((other) => other !== changes)));
    lastSend.current = send.catch(() => undefined);
    return send;
  }

  const marks = mapLoadable(stored, (lines) =>
    unsent.reduce(
      (all, changes) => ({ ...all, ...changes }),
      Object.fromEntries(lines.map(({ playerId, mark }) => [playerId, mark])),
    ),
  );
  return { marks, saving: unsent.length > 0, save };
}

import { use, useEffect } from 'react';
import { call } from '../../../api/call';
import {
  watchAnswerNotes,
  watchAttendanceHistory,
  watchAttendanceTotals,
  type PlayerFilter,
} from '../../../api/teams/schedule/attendance';
import { AwaitRecord, useFeedback } from '../../../components';
import { FrameContext } from '../../../components/frameContext';
import { allLoaded, mapLoadable } from '../../../data/loadable';
import type { RosterEntry, Team } from '../../../data/teams/records';
import { sumMarkCounts } from '../../../domain/teams/schedule/attendance';
import type { EventView } from '../../../domain/teams/schedule/eventView';
import { useAttendanceSheet } from '../../../hooks/teams/schedule/useAttendanceSheet';
import { useEventView } from '../../../hooks/teams/schedule/useEventView';
import { useRoster } from '../../../hooks/teams/useRoster';
import { useTeam } from '../../../hooks/teams/useTeam';
import { useLive } from '../../../hooks/useLive';
import { useLivePages } from '../../../hooks/useLivePages';
import { AnswersScreen } from '../../../screens/teams/schedule/AnswersScreen';
import { AttendanceHistoryScreen } from '../../../screens/teams/schedule/AttendanceHistoryScreen';
import { TakeAttendanceScreen } from '../../../screens/teams/schedule/TakeAttendanceScreen';
import type { RouteProps } from '../../types';

export function EventAnswersRoute({ route }: RouteProps<'EventAnswers'>) {
  const { eventId } = route.params;
  const state = useEventView(eventId);
  const notes = useLive(state.data?.isStaff ? watchAnswerNotes(state.data.event) : null);
  return (
    <AwaitRecord title="Who’s coming" state={state}>
      {(view) => (
        <AnswersScreen
          view={view}
          notes={notes.data ?? []}
          onAnswer={(childId, answer) => call('answerEvent', { eventId, childId, answer })}
        />
      )}
    </AwaitRecord>
  );
}

export function TakeAttendanceRoute({ route }: RouteProps<'TakeAttendance'>) {
  return (
    <AwaitRecord title="Attendance" state={useEventView(route.params.eventId)}>
      {(view) => <TakeAttendance view={view} />}
    </AwaitRecord>
  );
}

function TakeAttendance({ view }: { view: EventView }) {
  const { reportIfUnexpected } = useFeedback();
  const { guardUnsaved } = use(FrameContext);
  const { saveMarks, retrySave, ...sheet } = useAttendanceSheet(view.event, reportIfUnexpected);
  useEffect(
    () => (sheet.hasUnsavedMarks ? guardUnsaved?.(() => true) : undefined),
    [sheet.hasUnsavedMarks, guardUnsaved],
  );
  return <TakeAttendanceScreen view={view} {...sheet} onMark={saveMarks} onRetry={retrySave} />;
}

export function AttendanceHistoryRoute({ route }: RouteProps<'AttendanceHistory'>) {
  const { teamId, playerId } = route.params;
  const state = mapLoadable(
    allLoaded({ team: useTeam(teamId), roster: useRoster(teamId) }),
    ({ team, roster }) => {
      const player = roster.find(({ id }) => id === playerId);
      return team && player ? { team, player } : null;
    },
  );
  return (
    <AwaitRecord title="Attendance" state={state}>
      {(subject) => <History {...subject} />}
    </AwaitRecord>
  );
}

function History({
  team,
  player: { id, childId, firstName },
}: {
  team: Team;
  player: RosterEntry;
}) {
  const playerFilter: PlayerFilter = childId ? ['childId', childId] : ['playerId', id];
  const totals = useLive(watchAttendanceTotals(team.id, playerFilter)).data;
  return (
    <AttendanceHistoryScreen
      firstName={firstName}
      team={team}
      counts={totals && sumMarkCounts(totals)}
      history={useLivePages((count) => watchAttendanceHistory(team.id, playerFilter, count))}
    />
  );
}

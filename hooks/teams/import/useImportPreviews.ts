import { useMemo, useState } from 'react';
import { watchPendingInvitations } from '../../../api/teams/invitations';
import { watchSchedule } from '../../../api/teams/schedule/events';
import { allLoaded, mapLoadable } from '../../../data/loadable';
import type { PreviewOptions } from '../../../data/teams/import/preview';
import type { Team } from '../../../data/teams/records';
import { buildRosterPreview } from '../../../domain/teams/import/roster/preview';
import { buildSchedulePreview } from '../../../domain/teams/import/schedule/preview';
import { getInvitationStatus } from '../../../domain/teams/invitations';
import { dayIn } from '../../../domain/time';
import { useLive } from '../../useLive';
import { useRoster } from '../useRoster';
import type { ImportSource } from './useImportSource';

const getPreviewOptions = (team: Team, source: ImportSource, now: Date): PreviewOptions => ({
  answers: source.answers,
  teamName: team.name,
  timeZone: team.timeZone,
  today: dayIn(now, team.timeZone),
});

export function useSchedulePreview(team: Team, source: ImportSource) {
  const [openedAt] = useState(() => new Date());
  const events = useLive(watchSchedule(team.id));
  return useMemo(
    () =>
      mapLoadable(events, (storedEvents) =>
        buildSchedulePreview(
          source.sheets,
          storedEvents,
          getPreviewOptions(team, source, openedAt),
        ),
      ),
    [events, source, team, openedAt],
  );
}

export function useRosterPreview(team: Team, source: ImportSource) {
  const [openedAt] = useState(() => new Date());
  const roster = useRoster(team.id);
  const invitations = useLive(watchPendingInvitations(team.id));
  return useMemo(
    () =>
      mapLoadable(allLoaded({ roster, invitations }), (stored) => {
        const pendingInvitations = stored.invitations.filter(
          (invitation) => getInvitationStatus(invitation, openedAt) === 'sent',
        );
        const options = getPreviewOptions(team, source, openedAt);
        return buildRosterPreview(
          source.sheets,
          { roster: stored.roster, pendingInvitations },
          options,
        );
      }),
    [roster, invitations, source, team, openedAt],
  );
}

import { useState } from 'react';
import { call } from '../../../api/call';
import { Avatar, AwaitRecord, Banner, SwitchRow } from '../../../components';
import { KindTile } from '../../../components/calendar/KindTile';
import type { ImportResult } from '../../../data/teams/import/calls';
import { importTitles } from '../../../data/teams/import/preview';
import type { Team } from '../../../data/teams/records';
import { standingExplanations } from '../../../domain/account/standing';
import { getEventRowLabels, getPlayerRowLabels } from '../../../domain/teams/import/previewLabels';
import { shouldUpdateSimilar } from '../../../domain/teams/import/schedule/preview';
import { formatPlayerName } from '../../../domain/teams/roster';
import { counted } from '../../../domain/words';
import { useStanding } from '../../../hooks/account/useStanding';
import { useDevice } from '../../../hooks/handedIn';
import {
  useRosterPreview,
  useSchedulePreview,
} from '../../../hooks/teams/import/useImportPreviews';
import type { ImportSource } from '../../../hooks/teams/import/useImportSource';
import { useDraftId } from '../../../hooks/useDraftId';
import { ImportPreviewScreen } from '../../../screens/teams/import/ImportPreviewScreen';

interface PreviewContainerProps {
  team: Team;
  source: ImportSource;
  onAnswer: (id: string, value: string) => void;
  onBack: () => void;
  onImported: (result: ImportResult) => void;
}

export function ScheduleImportPreview({
  team,
  source,
  onImported,
  ...actions
}: PreviewContainerProps) {
  const [tellFamilies, setTellFamilies] = useState(true);
  const notificationControl = team.guardianIds.length > 0 && (
    <SwitchRow
      label="Tell families, in one notice"
      value={tellFamilies}
      onChange={setTellFamilies}
    />
  );
  return (
    <AwaitRecord title={importTitles.schedule} state={useSchedulePreview(team, source)}>
      {(preview) => (
        <ImportPreviewScreen
          {...actions}
          kind="schedule"
          sourceName={source.name}
          preview={preview}
          getRowLabels={getEventRowLabels}
          renderLeading={({ fields }) => <KindTile kind={fields.kind} />}
          notificationControl={notificationControl}
          onConfirm={() =>
            call('importSchedule', {
              teamId: team.id,
              events: preview.rows.map(({ values }) => values),
              updateSimilar: shouldUpdateSimilar(source.answers),
              tellFamilies,
            }).then(onImported)
          }
        />
      )}
    </AwaitRecord>
  );
}

export function RosterImportPreview({
  team,
  source,
  onImported,
  ...actions
}: PreviewContainerProps) {
  const { randomToken } = useDevice();
  const standing = useStanding() ?? 'unverified';
  const importId = useDraftId();
  const [shouldInvite, setShouldInvite] = useState(true);
  const state = useRosterPreview(team, source);
  const invitableEmails = state.data?.invitations ?? [];
  const invitedEmails = standing === 'good' && shouldInvite ? invitableEmails : [];

  const invitationControl =
    standing === 'good' ? (
      <SwitchRow
        label={`Email ${counted(invitableEmails.length, 'invitation')}`}
        value={shouldInvite}
        onChange={setShouldInvite}
      />
    ) : (
      <Banner message={`No invitations are sent yet. ${standingExplanations[standing]}`} />
    );

  return (
    <AwaitRecord title={importTitles.roster} state={state}>
      {(preview) => (
        <ImportPreviewScreen
          {...actions}
          kind="roster"
          sourceName={source.name}
          preview={preview}
          getRowLabels={getPlayerRowLabels}
          renderLeading={(player) => <Avatar name={formatPlayerName(player)} size={40} />}
          invitationCount={invitedEmails.length}
          notificationControl={invitableEmails.length > 0 && invitationControl}
          onConfirm={() =>
            call('importRoster', {
              teamId: team.id,
              importId,
              players: preview.rows.map(({ values }) => values),
              invitees: invitedEmails.map((email) => ({ email, token: randomToken() })),
            }).then(onImported)
          }
        />
      )}
    </AwaitRecord>
  );
}

import { use, useEffect, useRef } from 'react';
import { AwaitRecord, useFeedback } from '../../../components';
import { FrameContext } from '../../../components/frameContext';
import type { ImportResult } from '../../../data/teams/import/calls';
import { importTitles, type ImportKind } from '../../../data/teams/import/preview';
import type { Team } from '../../../data/teams/records';
import { formatImportResult } from '../../../domain/teams/import/previewLabels';
import { useImportSource } from '../../../hooks/teams/import/useImportSource';
import { useTeam } from '../../../hooks/teams/useTeam';
import { ImportSourceScreen } from '../../../screens/teams/import/ImportSourceScreen';
import type { RouteProps } from '../../types';
import { useAppNavigation } from '../../useAppNavigation';
import { RosterImportPreview, ScheduleImportPreview } from './previewContainers';

export function ImportRoute({ route }: RouteProps<'Import'>) {
  // `kind` comes from the URL in a browser, so it can hold any text.
  const kind = route.params.kind === 'roster' ? 'roster' : 'schedule';
  return (
    <AwaitRecord title={importTitles[kind]} state={useTeam(route.params.teamId)}>
      {(team) => <ImportFlow team={team} kind={kind} />}
    </AwaitRecord>
  );
}

function ImportFlow({ team, kind }: { team: Team; kind: ImportKind }) {
  const { goBack } = useAppNavigation();
  const { toast } = useFeedback();
  const { guardUnsaved } = use(FrameContext);
  const { source, ...importer } = useImportSource();
  const isImported = useRef(false);

  const isPreviewing = source !== null;
  useEffect(
    () => (isPreviewing ? guardUnsaved?.(() => !isImported.current) : undefined),
    [isPreviewing, guardUnsaved],
  );

  function finishImport(result: ImportResult): void {
    isImported.current = true;
    toast(formatImportResult(result));
    goBack();
  }

  if (!source) {
    return (
      <ImportSourceScreen
        kind={kind}
        teamName={team.name}
        pastedText={importer.pastedText}
        fileError={importer.fileError}
        onPickFile={importer.loadFile}
        onPaste={importer.loadText}
      />
    );
  }
  const Preview = kind === 'schedule' ? ScheduleImportPreview : RosterImportPreview;
  return (
    <Preview
      team={team}
      source={source}
      onAnswer={importer.setAnswer}
      onBack={importer.clearSource}
      onImported={finishImport}
    />
  );
}

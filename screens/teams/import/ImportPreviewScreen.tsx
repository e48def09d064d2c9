import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  DoubleTapGuard,
  ListRow,
  Screen,
  Stack,
  StatTiles,
} from '../../../components';
import { PreviewList, type PreviewListProps } from '../../../components/teams/import/PreviewList';
import { QuestionCard } from '../../../components/teams/import/QuestionCard';
import { rosterFieldSpecs, scheduleFieldSpecs } from '../../../data/teams/import/columns';
import { importTitles, type ImportKind } from '../../../data/teams/import/preview';
import { counted } from '../../../domain/words';
import { ImportColumnsScreen } from './ImportColumnsScreen';

interface ImportPreviewScreenProps<Values> extends Omit<PreviewListProps<Values>, 'header'> {
  kind: ImportKind;
  sourceName: string;
  /** The number of invitations that confirming sends. */
  invitationCount?: number;
  /** Shown above the confirm button. */
  notificationControl: ReactNode;
  onAnswer: (id: string, value: string) => void;
  onBack: () => void;
  onConfirm: () => Promise<void>;
}

const kindSettings = {
  schedule: { fieldSpecs: scheduleFieldSpecs, noun: 'event' },
  roster: { fieldSpecs: rosterFieldSpecs, noun: 'player' },
};

function getConfirmLabel(writeCount: number, noun: string, invitationCount: number): string {
  if (writeCount > 0) return `Import ${counted(writeCount, noun)}`;
  if (invitationCount > 0) return `Send ${counted(invitationCount, 'invitation')}`;
  return 'Nothing to import';
}

export function ImportPreviewScreen<Values>(props: ImportPreviewScreenProps<Values>) {
  const { kind, sourceName, preview, invitationCount = 0, onAnswer } = props;
  const { columns, rows, problems, blockingError } = preview;
  const { fieldSpecs, noun } = kindSettings[kind];
  const [isMatchingColumns, setIsMatchingColumns] = useState(false);

  if (isMatchingColumns) {
    return (
      <ImportColumnsScreen
        sourceName={sourceName}
        columns={columns}
        fieldSpecs={fieldSpecs}
        onAnswer={onAnswer}
        onClose={() => setIsMatchingColumns(false)}
      />
    );
  }

  const addCount = rows.filter(({ action }) => action === 'add').length;
  const changeCount = rows.filter(({ action }) => action === 'change').length;
  const ignoredHeaders = columns.filter(({ field }) => !field).map(({ header }) => header);

  const header = (
    <Stack gap="sm">
      {rows.length + problems.length > 0 && (
        <StatTiles
          stats={[
            { label: 'New', value: String(addCount), highlighted: true },
            { label: 'Changed', value: String(changeCount) },
            { label: 'Problems', value: String(problems.length) },
          ]}
        />
      )}
      {rows.length > 0 && blockingError !== null && <Banner tone="error" message={blockingError} />}
      {columns.length > 0 && (
        <ListRow
          icon={Columns3}
          title={`${columns.length - ignoredHeaders.length} of ${counted(columns.length, 'column')} matched`}
          detail={
            ignoredHeaders.length > 0
              ? `Left out: ${ignoredHeaders.join(', ')}`
              : 'Check or correct them.'
          }
          onPress={() => setIsMatchingColumns(true)}
        />
      )}
      {preview.questions.map((question) => (
        <QuestionCard key={question.id} question={question} onAnswer={onAnswer} />
      ))}
      {preview.assumptions.length > 0 && <Banner message={preview.assumptions.join('\n')} />}
    </Stack>
  );

  return (
    <Screen
      fixed
      title={importTitles[kind]}
      subtitle={sourceName}
      onBack={props.onBack}
      footer={
        rows.length > 0 && (
          <>
            {props.notificationControl}
            <DoubleTapGuard>
              <Button
                label={getConfirmLabel(addCount + changeCount, noun, invitationCount)}
                disabled={blockingError !== null || addCount + changeCount + invitationCount === 0}
                onPress={props.onConfirm}
              />
            </DoubleTapGuard>
          </>
        )
      }
    >
      <PreviewList
        preview={preview}
        header={header}
        onAnswer={onAnswer}
        getRowLabels={props.getRowLabels}
        renderLeading={props.renderLeading}
      />
    </Screen>
  );
}

import FileUp from 'lucide-react-native/icons/file-up';
import { z } from 'zod';
import {
  Banner,
  EmptyState,
  Screen,
  SubmitButton,
  TextField,
  useForm,
  verbatim,
} from '../../../components';
import { maxImportRows } from '../../../data/teams/import/limits';
import { importTitles, type ImportKind } from '../../../data/teams/import/preview';
import { counted } from '../../../domain/words';

interface ImportSourceScreenProps {
  kind: ImportKind;
  teamName: string;
  pastedText: string;
  fileError: string | null;
  onPickFile: () => Promise<void>;
  onPaste: (text: string) => void;
}

const pasteForm = z.object({ text: z.string().regex(/\S/, 'Paste some cells first.') });

const explanations: Record<ImportKind, string> = {
  schedule:
    'You’ll see a preview before anything is saved. Import a newer version any time: events are updated, not doubled.',
  roster:
    'You’ll see a preview before anything is saved or emailed. Pinnie keeps only each player’s first name, last initial, birth year and jersey.',
};

const pasteHints: Record<ImportKind, string> = {
  schedule: 'Include the column names, such as Date, Time, Opponent and Location.',
  roster: 'Include the column names, such as Name, Jersey and Parent email.',
};

export function ImportSourceScreen(props: ImportSourceScreenProps) {
  const { kind, teamName, pastedText, fileError, onPickFile, onPaste } = props;
  const form = useForm(pasteForm, { text: pastedText }, ({ text }) => onPaste(text));
  return (
    <Screen title={importTitles[kind]} subtitle={teamName}>
      <EmptyState
        icon={FileUp}
        title="Start from a spreadsheet"
        message={`An export from your league or last team app, or a sheet of your own. CSV or Excel, up to ${counted(maxImportRows, 'row')} and 2 MB.`}
        action={{ label: 'Choose a file', onPress: onPickFile }}
      />
      {fileError !== null && <Banner tone="error" message={fileError} />}
      <TextField
        form={form}
        name="text"
        label="Or paste cells"
        hint={pasteHints[kind]}
        multiline
        numberOfLines={5}
        {...verbatim}
      />
      <SubmitButton form={form} look="tinted" label="Preview pasted cells" />
      <Banner message={explanations[kind]} />
    </Screen>
  );
}

import { Button, Screen, Text } from '../../../components';
import { OptionPicker } from '../../../components/teams/import/OptionPicker';
import { ignoredColumnAnswer, type FieldSpec } from '../../../data/teams/import/columns';
import type { ImportColumn } from '../../../data/teams/import/preview';
import { quoteCell } from '../../../domain/teams/import/values';

interface ImportColumnsScreenProps {
  sourceName: string;
  columns: ImportColumn[];
  fieldSpecs: Record<string, FieldSpec>;
  onAnswer: (columnId: string, field: string) => void;
  onClose: () => void;
}

export function ImportColumnsScreen(props: ImportColumnsScreenProps) {
  const { sourceName, columns, fieldSpecs, onAnswer, onClose } = props;
  const options = [
    { value: ignoredColumnAnswer, label: 'Don’t import' },
    ...Object.entries(fieldSpecs).map(([value, { label }]) => ({ value, label })),
  ];
  return (
    <Screen
      title="Match columns"
      subtitle={sourceName}
      onBack={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Text color="secondary">Choose what each of your columns holds.</Text>
      {columns.map(({ id, header, sample, field }) => (
        <OptionPicker
          key={id}
          label={header}
          hint={sample ? `For example, ${quoteCell(sample)}` : 'This column is empty.'}
          options={options}
          value={field ?? ignoredColumnAnswer}
          onChange={(value) => onAnswer(id, value)}
        />
      ))}
    </Screen>
  );
}

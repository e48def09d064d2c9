import { Card, Field, Segmented } from '../..';
import type { ImportQuestion } from '../../../data/teams/import/preview';
import { OptionPicker } from './OptionPicker';

interface QuestionCardProps {
  question: ImportQuestion;
  onAnswer: (id: string, value: string) => void;
}

const maxSegmentCount = 3;

export function QuestionCard({
  question: { id, prompt, options, answer },
  onAnswer,
}: QuestionCardProps) {
  const choice = {
    label: prompt,
    options,
    value: answer,
    onChange: (value: string) => onAnswer(id, value),
  };
  return (
    <Card fill={answer === null ? 'wash' : 'background'}>
      {options.length > maxSegmentCount ? (
        <OptionPicker {...choice} />
      ) : (
        <Field label={prompt}>
          <Segmented {...choice} />
        </Field>
      )}
    </Card>
  );
}

import { useState } from 'react';
import {
  Button,
  Card,
  optionsOf,
  Row,
  Segmented,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../..';
import { answerNoteFields } from '../../../data/teams/schedule/calls';
import { answerLabels, type Answer } from '../../../data/teams/schedule/records';
import { space } from '../../../theme';

interface NoteProps {
  note: string;
  onNote: (text: string) => Promise<void>;
}

interface AnswerCardProps extends NoteProps {
  firstName: string;
  answer: Answer | undefined;
  onAnswer: (answer: Answer) => Promise<void>;
}

export function AnswerCard({ firstName, answer, onAnswer, note, onNote }: AnswerCardProps) {
  const [sending, setSending] = useState<Answer>();
  const [writing, setWriting] = useState(false);
  const question = `Is ${firstName} going?`;
  const noteAction = note ? 'Edit note' : 'Add a note';

  async function send(chosen: Answer) {
    setSending(chosen);
    await onAnswer(chosen).finally(() => setSending(undefined));
  }

  return (
    <Card fill={answer ? 'background' : 'wash'} style={{ paddingTop: space.xs, gap: space.xs }}>
      <Row style={{ marginRight: -space.md }}>
        <Text variant="strong" style={{ flex: 1 }}>
          {question}
        </Text>
        <Button
          look="link"
          small
          label={noteAction}
          name={`${noteAction} about ${firstName}`}
          onPress={() => setWriting(true)}
        />
      </Row>
      <Segmented
        label={question}
        options={optionsOf(answerLabels)}
        value={sending ?? answer}
        onChange={send}
      />
      {Boolean(note) && <Text variant="detail" color="secondary">{`To the coaches: ${note}`}</Text>}
      {writing && <NoteSheet note={note} onNote={onNote} onClose={() => setWriting(false)} />}
    </Card>
  );
}

function NoteSheet({ note, onNote, onClose }: NoteProps & { onClose: () => void }) {
  const form = useForm(answerNoteFields, { text: note }, ({ text }) => onNote(text).then(onClose));
  return (
    <Sheet title="Note to the coaches" onClose={onClose}>
      <TextField
        form={form}
        name="text"
        label="Note"
        hint="Other families don’t see it."
        multiline
      />
      <SubmitButton form={form} label="Save note" />
    </Sheet>
  );
}

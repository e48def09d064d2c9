import { ChoiceField, optionsOf, Sheet, SubmitButton, Text, TextField, useForm } from '../..';
import { cancelFields, scopeLabels, type CancelFields } from '../../../data/teams/schedule/calls';

const consequences = {
  Cancel: 'Families are told, and rides and duties are released. You can put it back later.',
  Delete:
    'It leaves every calendar, along with its answers, attendance and result. This can’t be undone.',
};

interface CancelEventSheetProps {
  verb: keyof typeof consequences;
  repeats: boolean;
  onConfirm: (fields: CancelFields) => Promise<void>;
  onClose: () => void;
}

export function CancelEventSheet({ verb, repeats, onConfirm, onClose }: CancelEventSheetProps) {
  const form = useForm(cancelFields, { scope: 'one', reason: '' }, (fields) =>
    onConfirm(fields).then(onClose),
  );
  return (
    <Sheet title={`${verb} this event?`} onClose={onClose}>
      <Text color="secondary">{consequences[verb]}</Text>
      {repeats && (
        <ChoiceField form={form} name="scope" label="It repeats" options={optionsOf(scopeLabels)} />
      )}
      {verb === 'Cancel' && <TextField form={form} name="reason" label="Reason (optional)" />}
      <SubmitButton form={form} look="danger" label={`Yes, ${verb.toLowerCase()}`} />
    </Sheet>
  );
}

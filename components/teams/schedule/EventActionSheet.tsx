import { ChoiceField, optionsOf, Sheet, SubmitButton, Text, TextField, useForm } from '../..';
import { cancelFields, scopeLabels, type CancelFields } from '../../../data/teams/schedule/calls';

const textByAction = {
  cancel: {
    title: 'Cancel this event?',
    message: 'Families are told, and rides and duties are released. You can put it back later.',
    confirmLabel: 'Yes, cancel',
  },
  restore: {
    title: 'Put this event back?',
    message: 'Families are told that it is on again.',
    confirmLabel: 'Put it back',
  },
  delete: {
    title: 'Delete this event?',
    message:
      'It leaves every calendar, along with its answers, attendance and result. This can’t be undone.',
    confirmLabel: 'Yes, delete',
  },
};

export type EventAction = keyof typeof textByAction;

interface EventActionSheetProps {
  action: EventAction;
  isInSeries: boolean;
  onConfirm: (fields: CancelFields) => Promise<void>;
  onClose: () => void;
}

export function EventActionSheet({
  action,
  isInSeries,
  onConfirm,
  onClose,
}: EventActionSheetProps) {
  const { title, message, confirmLabel } = textByAction[action];
  const form = useForm(cancelFields, { scope: 'one', reason: '' }, (fields) =>
    onConfirm(fields).then(onClose),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondary">{message}</Text>
      {isInSeries && (
        <ChoiceField form={form} name="scope" label="It repeats" options={optionsOf(scopeLabels)} />
      )}
      {action === 'cancel' && <TextField form={form} name="reason" label="Reason (optional)" />}
      <SubmitButton
        form={form}
        look={action === 'restore' ? 'primary' : 'danger'}
        label={confirmLabel}
      />
    </Sheet>
  );
}

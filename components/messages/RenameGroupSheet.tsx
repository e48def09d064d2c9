import { Sheet, SubmitButton, TextField, useForm } from '..';
import { groupTitleFields } from '../../data/messages/calls';

interface RenameGroupSheetProps {
  title: string;
  onSave: (title: string) => Promise<void>;
  onClose: () => void;
}

export function RenameGroupSheet({ title, onSave, onClose }: RenameGroupSheetProps) {
  const form = useForm(groupTitleFields, { title }, async (fields) => {
    await onSave(fields.title);
    onClose();
  });
  return (
    <Sheet title="Rename group" onClose={onClose}>
      <TextField form={form} name="title" label="Group name" />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
}

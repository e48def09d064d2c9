import { newChildFields, type NewChildFields } from '../../data/teams/forms';
import { profileBirthYears } from '../../domain/family/age';
import { ChoiceField } from '../form/choiceFields';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/textFields';
import { useForm } from '../form/useForm';
import { Sheet } from '../Sheet';

interface NewChildSheetProps {
  defaults: Partial<NewChildFields>;
  now: Date;
  onSave: (fields: NewChildFields) => Promise<void>;
  onClose: () => void;
}

export function NewChildSheet({ defaults, now, onSave, onClose }: NewChildSheetProps) {
  const form = useForm(newChildFields, defaults, onSave);
  const yearOptions = profileBirthYears(now).map((year) => ({ value: year, label: String(year) }));
  return (
    <Sheet title="Add your child" onClose={onClose}>
      <TextField form={form} name="firstName" label="First name" autoCapitalize="words" />
      <ChoiceField form={form} name="birthYear" label="Birth year" options={yearOptions} />
      <SubmitButton form={form} label="Add child" />
    </Sheet>
  );
}

import {
  MultiChoiceField,
  optionsOf,
  Screen,
  SelectField,
  SubmitButton,
  TextField,
  useForm,
} from '../../components';
import { childFields, type ChildFields } from '../../data/family/calls';
import { sportLabels } from '../../data/sports';
import { profileBirthYears } from '../../domain/family/age';
import { unique } from '../../domain/lists';

interface ChildFormScreenProps {
  /** Absent when adding. */
  child?: ChildFields;
  now: Date;
  onSave: (child: ChildFields) => Promise<void>;
}

export function ChildFormScreen({ child, now, onSave }: ChildFormScreenProps) {
  const form = useForm(childFields, child ?? { firstName: '', sports: [] }, onSave);
  const years = unique([...profileBirthYears(now), ...(child ? [child.birthYear] : [])]);
  return (
    <Screen
      title={child ? `Edit ${child.firstName}` : 'Add a child'}
      footer={<SubmitButton form={form} label={child ? 'Save' : 'Add child'} />}
    >
      <TextField form={form} name="firstName" label="First name" autoCapitalize="words" />
      <SelectField
        form={form}
        name="birthYear"
        label="Birth year"
        hint="Pinnie never asks for a child’s full birthday."
        options={years.map((year) => ({ value: year, label: String(year) }))}
      />
      <MultiChoiceField form={form} name="sports" label="Sports" options={optionsOf(sportLabels)} />
    </Screen>
  );
}

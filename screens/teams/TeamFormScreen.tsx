import { optionsOf, Screen, SelectField, SubmitButton, TextField, useForm } from '../../components';
import { sportLabels } from '../../data/sports';
import { teamFields, type TeamFields } from '../../data/teams/calls';
import { timeZoneLabels } from '../../data/timeZones';

interface TeamFormScreenProps {
  title: string;
  submitLabel: string;
  defaults: Partial<TeamFields>;
  onSave: (fields: TeamFields) => Promise<void>;
}

export function TeamFormScreen({ title, submitLabel, defaults, onSave }: TeamFormScreenProps) {
  const form = useForm(teamFields, defaults, onSave);
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={submitLabel} />}>
      <TextField form={form} name="name" label="Team name" autoCapitalize="words" />
      <TextField form={form} name="season" label="Season" autoCapitalize="words" />
      <SelectField form={form} name="sport" label="Sport" options={optionsOf(sportLabels)} />
      <SelectField
        form={form}
        name="timeZone"
        label="Time zone"
        hint="New practices and games are scheduled by this clock."
        options={optionsOf(timeZoneLabels)}
      />
    </Screen>
  );
}

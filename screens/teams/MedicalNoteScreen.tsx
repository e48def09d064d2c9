import Lock from 'lucide-react-native/icons/lock';
import { Banner, Screen, SubmitButton, TextField, useForm } from '../../components';
import { medicalNoteFields, type MedicalNoteFields } from '../../data/teams/forms';
import type { MedicalNote } from '../../data/teams/records';
import { formatPhoneNumber } from '../../domain/teams/phoneNumber';
import { listed } from '../../domain/words';

interface MedicalNoteScreenProps {
  firstName: string;
  teamNames: string[];
  note: MedicalNote | null;
  onSave: (fields: MedicalNoteFields) => Promise<void>;
}

export function MedicalNoteScreen({ firstName, teamNames, note, onSave }: MedicalNoteScreenProps) {
  const defaults = {
    contactName: note?.contactName ?? '',
    contactPhone: formatPhoneNumber(note?.contactPhone ?? ''),
    allergies: note?.allergies ?? '',
  };
  const form = useForm(medicalNoteFields, defaults, onSave);
  return (
    <Screen
      title="Emergency details"
      subtitle={firstName}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <Banner
        icon={Lock}
        message={`Only ${firstName}’s guardians and the coaches of ${listed(teamNames)} see this. It is copied to teams you join later, and deleted when each season ends.`}
      />
      <TextField form={form} name="contactName" label="Emergency contact" autoCapitalize="words" />
      <TextField form={form} name="contactPhone" label="Phone" inputMode="tel" autoComplete="tel" />
      <TextField
        form={form}
        name="allergies"
        label="Allergies and medical needs"
        hint="What should a coach know, and where is any medicine kept?"
        multiline
      />
    </Screen>
  );
}

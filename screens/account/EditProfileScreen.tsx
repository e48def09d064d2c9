import { optionsOf, Screen, SelectField, SubmitButton, useForm } from '../../components';
import { ProfileFields } from '../../components/account/ProfileFields';
import { profileForm, type Profile, type TypedProfile } from '../../data/account/profileFields';
import type { Role } from '../../data/account/records';
import { timeZoneLabels } from '../../data/timeZones';

interface EditProfileScreenProps {
  accountRole: Role;
  profile: TypedProfile;
  onPickPhoto?: () => Promise<string | null>;
  onSave: (profile: Profile) => Promise<void>;
}

export function EditProfileScreen({
  accountRole,
  profile,
  onPickPhoto,
  onSave,
}: EditProfileScreenProps) {
  const form = useForm(profileForm, profile, onSave);
  return (
    <Screen title="Edit profile" footer={<SubmitButton form={form} label="Save" />}>
      <ProfileFields form={form} accountRole={accountRole} onPickPhoto={onPickPhoto} />
      {profile.pro && (
        <SelectField
          form={form}
          name="pro.timeZone"
          label="Time zone"
          hint="Your weekly hours and due dates follow this clock."
          options={optionsOf(timeZoneLabels)}
        />
      )}
    </Screen>
  );
}

import { useWatch } from 'react-hook-form';
import { MoneyField, MultiChoiceField, optionsOf, TextField, type Form } from '..';
import type { Profile, TypedProfile } from '../../data/account/profileFields';
import { isProRole, type ProRole, type Role } from '../../data/account/records';
import { sportLabels } from '../../data/sports';
import { PhotoPicker, type PhotoPickerProps } from './PhotoPicker';

export type ProfileForm = Form<TypedProfile, Profile>;

interface ProfileFieldsProps extends Pick<PhotoPickerProps, 'onPickPhoto'> {
  form: ProfileForm;
  accountRole: Role;
}

const rateWording: Record<ProRole, { label: string; hint: string }> = {
  coach: { label: 'Usual season fee', hint: 'Each team or program sets its own fee.' },
  trainer: {
    label: 'Rate per session',
    hint: 'Per child, for hours that you add. Existing hours keep their prices, set under Availability.',
  },
  media: { label: 'Rate per hour', hint: 'A gig’s price is this rate times its length.' },
};

export function ProfileFields({ form, accountRole, onPickPhoto }: ProfileFieldsProps) {
  const [name, photoUrl] = useWatch({ control: form.control, name: ['name', 'photoUrl'] });
  return (
    <>
      <PhotoPicker
        name={name}
        photoUrl={photoUrl}
        onPickPhoto={onPickPhoto}
        trackUpload={form.trackUpload}
        onChange={(next) => form.setValue('photoUrl', next, { shouldDirty: true })}
      />
      <TextField
        form={form}
        name="name"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="zip"
        label="ZIP code"
        hint="Distances are measured from here."
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <MultiChoiceField form={form} name="sports" label="Sports" options={optionsOf(sportLabels)} />
      {isProRole(accountRole) && (
        <>
          <TextField
            form={form}
            name="pro.bio"
            label="About you"
            hint="Families read this on your listing."
            multiline
          />
          <MoneyField form={form} name="pro.ratesCents" {...rateWording[accountRole]} />
        </>
      )}
    </>
  );
}

import { PasswordField, Screen, SubmitButton, useForm } from '../../../components';
import { passwordChangeForm, type PasswordChange } from '../../../data/account/privacy/calls';

interface ChangePasswordScreenProps {
  onSubmit: (change: PasswordChange) => Promise<void>;
}

export function ChangePasswordScreen({ onSubmit }: ChangePasswordScreenProps) {
  const form = useForm(passwordChangeForm, { password: '', newPassword: '' }, onSubmit);
  return (
    <Screen title="Change password" footer={<SubmitButton form={form} label="Save password" />}>
      <PasswordField
        form={form}
        name="password"
        label="Current password"
        autoComplete="current-password"
      />
      <PasswordField
        form={form}
        name="newPassword"
        label="New password"
        hint="At least 8 characters."
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}

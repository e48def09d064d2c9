import { confirmPasswordReset, parseActionCodeURL } from 'firebase/auth';
import { connection } from '../../api/connection';
import { Stack, SubmitButton, TextField, useFeedback, useForm } from '../../components';
import { signUpForm } from '../../data/account/profileFields';

const passwordForm = signUpForm.pick({ password: true });

/** Returns the code of a password reset link, or undefined for any other link. */
export function getPasswordResetCode(link: string): string | undefined {
  const action = parseActionCodeURL(link);
  return action?.operation === 'PASSWORD_RESET' ? action.code : undefined;
}

/** Stands in for Firebase's hosted reset page, which the Auth emulator does not have. */
export function PasswordResetForm({ code, email }: { code: string; email: string }) {
  const { toast } = useFeedback();
  const form = useForm(passwordForm, { password: '' }, async ({ password }) => {
    await confirmPasswordReset(connection().auth, code, password);
    toast('Password changed');
  });
  return (
    <Stack role="form" aria-label={`Reset the password of ${email}`}>
      <TextField form={form} name="password" label="New password" autoCapitalize="none" />
      <SubmitButton small form={form} label="Set the password" />
    </Stack>
  );
}

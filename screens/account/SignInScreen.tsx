import { Button, EmailField, PasswordField, Screen, SubmitButton, useForm } from '../../components';
import { signInForm, type Credentials } from '../../data/account/profileFields';

interface SignInScreenProps {
  email?: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
  onForgotPassword: (email: string) => void;
}

export function SignInScreen({ email = '', onSubmit, onForgotPassword }: SignInScreenProps) {
  const form = useForm(signInForm, { email, password: '' }, onSubmit, { askBeforeLeaving: false });
  return (
    <Screen title="Welcome back" footer={<SubmitButton form={form} label="Sign in" />}>
      <EmailField form={form} name="email" label="Email" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <Button
        label="Forgot your password?"
        look="link"
        onPress={() => onForgotPassword(form.getValues('email'))}
      />
    </Screen>
  );
}

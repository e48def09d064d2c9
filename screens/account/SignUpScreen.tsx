import {
  Button,
  EmailField,
  PasswordField,
  Screen,
  SubmitButton,
  Text,
  useForm,
} from '../../components';
import { signUpForm, type Credentials } from '../../data/account/profileFields';

interface SignUpScreenProps {
  email?: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
  onSignIn: () => void;
  onPrivacy: () => void;
}

export function SignUpScreen({ email = '', onSubmit, onSignIn, onPrivacy }: SignUpScreenProps) {
  const form = useForm(signUpForm, { email, password: '' }, onSubmit, { askBeforeLeaving: false });
  return (
    <Screen title="Create an account" footer={<SubmitButton form={form} label="Continue" />}>
      <Text color="secondary">
        Accounts are for adults. Once you’re in, you can give each child a safe login of their own.
      </Text>
      <EmailField form={form} name="email" label="Email" />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        hint="At least 8 characters."
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <Button label="I already have an account" look="tinted" onPress={onSignIn} />
      <Button label="Privacy notice" look="link" onPress={onPrivacy} />
    </Screen>
  );
}

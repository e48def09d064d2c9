import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import {
  Button,
  EmailField,
  Outcome,
  PasswordField,
  Screen,
  SubmitButton,
  Text,
  useForm,
} from '../../../components';
import { signInForm, type Credentials } from '../../../data/account/profileFields';

interface ChangeEmailScreenProps {
  currentEmail: string;
  onSubmit: (change: Credentials) => Promise<void>;
  onDone: () => void;
}

export function ChangeEmailScreen({ currentEmail, onSubmit, onDone }: ChangeEmailScreenProps) {
  const [newEmail, setNewEmail] = useState<string>();
  const form = useForm(signInForm, { email: '', password: '' }, async (change) => {
    await onSubmit(change);
    setNewEmail(change.email);
  });

  if (newEmail) {
    return (
      <Screen title="Change email" footer={<Button label="Done" onPress={onDone} />}>
        <Outcome
          icon={MailCheck}
          title="Check your new email"
          message={`Open the link we sent to ${newEmail}, then sign in again with that address. No link comes if it already has a Pinnie account.`}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Change email" footer={<SubmitButton form={form} label="Send the link" />}>
      <Text color="secondary">You sign in with {currentEmail}.</Text>
      <EmailField form={form} name="email" label="New email" />
      <PasswordField
        form={form}
        name="password"
        label="Current password"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}

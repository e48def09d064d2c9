import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { Button, EmailField, Outcome, Screen, SubmitButton, Text, useForm } from '../../components';
import { resetForm } from '../../data/account/profileFields';

interface ForgotPasswordScreenProps {
  email?: string;
  onSubmit: (email: string) => Promise<void>;
  onDone: () => void;
}

export function ForgotPasswordScreen({ email = '', onSubmit, onDone }: ForgotPasswordScreenProps) {
  const [sentTo, setSentTo] = useState<string>();
  const send = async (values: { email: string }) => {
    await onSubmit(values.email);
    setSentTo(values.email);
  };
  const form = useForm(resetForm, { email }, send, { askBeforeLeaving: false });

  if (sentTo) {
    return (
      <Screen
        title="Reset your password"
        footer={<Button label="Back to sign in" onPress={onDone} />}
      >
        <Outcome
          icon={MailCheck}
          title="Check your email"
          message={`If ${sentTo} has an account, a link to choose a new password is on its way.`}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Reset your password" footer={<SubmitButton form={form} label="Send the link" />}>
      <Text color="secondary">We’ll email you a link to choose a new one.</Text>
      <EmailField form={form} name="email" label="Email" onSubmitEditing={form.submit} />
    </Screen>
  );
}

import KeyRound from 'lucide-react-native/icons/key-round';
import { Outcome, Screen, SubmitButton, TextField, useForm } from '../../components';
import { childCodeForm } from '../../data/family/calls';

export function ChildSignInScreen({ onSubmit }: { onSubmit: (code: string) => Promise<void> }) {
  const form = useForm(childCodeForm, { code: '' }, ({ code }) => onSubmit(code), {
    askBeforeLeaving: false,
  });
  return (
    <Screen title="Kids’ sign-in" footer={<SubmitButton form={form} label="Let’s go" />}>
      <Outcome
        icon={KeyRound}
        title="Got your code?"
        message="Your parent has it in their email."
      />
      <TextField
        form={form}
        name="code"
        label="Your code"
        hint="Parents: get a code under Family, in your child’s login."
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}

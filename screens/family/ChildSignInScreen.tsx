import KeyRound from 'lucide-react-native/icons/key-round';
import {
  IconTile,
  Row,
  Screen,
  Stack,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../../components';
import { childCodeForm } from '../../data/family/calls';

export function ChildSignInScreen({ onSubmit }: { onSubmit: (code: string) => Promise<void> }) {
  const form = useForm(childCodeForm, { code: '' }, ({ code }) => onSubmit(code), {
    askBeforeLeaving: false,
  });
  return (
    <Screen title="Kids’ sign-in" footer={<SubmitButton form={form} label="Let’s go" />}>
      <Row gap="md">
        <IconTile icon={KeyRound} size={64} accent />
        <Stack grow gap="xs">
          <Text variant="title" role="heading" aria-level={2}>
            Got your code?
          </Text>
          <Text color="secondary">Your parent has it in their email.</Text>
        </Stack>
      </Row>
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

import type { z } from 'zod';
import {
  Button,
  Card,
  CheckField,
  Screen,
  SubmitButton,
  Text,
  TextField,
  useForm,
} from '../../components';
import { accountCalls } from '../../data/account/calls';

const consentForm = accountCalls.requestVerification.input;

interface CheckConsentScreenProps {
  name: string;
  email: string;
  onConsent: (consent: z.output<typeof consentForm>) => Promise<void>;
  /** Given during onboarding, where the check can be left for later. */
  onSkip?: () => unknown;
  /** Given when the details of a pending check are being corrected. */
  onCancelCorrection?: () => void;
}

/** The disclosure stands alone, with no other terms beside it, as the FCRA requires. */
export function CheckConsentScreen(props: CheckConsentScreenProps) {
  const { name, email, onConsent, onSkip, onCancelCorrection } = props;
  const form = useForm(consentForm, { legalName: name, authorized: false }, onConsent);
  return (
    <Screen
      title="Verification"
      subtitle={onCancelCorrection ? 'Correct your details' : 'Not started'}
      onBack={onCancelCorrection}
      footer={
        <>
          <SubmitButton
            form={form}
            label={onCancelCorrection ? 'Update my details' : 'Start my check'}
          />
          {onSkip && <Button label="Do this later" look="link" onPress={onSkip} />}
        </>
      }
    >
      <Text color="secondary">
        Every pro passes a background check before messaging families or accepting bookings.
      </Text>
      <Card fill="tint">
        <Text variant="heading" role="heading" aria-level={2}>
          Background check disclosure
        </Text>
        <Text>
          Pinnie will ask a consumer reporting agency for a report about you, to decide whether you
          may work with families here. It may cover your identity, criminal records and sex-offender
          registries.
        </Text>
        <Text>
          The agency emails you for the details that it needs. Pinnie keeps only the result, and
          never your Social Security number. You may ask the agency for a free copy, and dispute
          anything in it.
        </Text>
      </Card>
      <TextField
        form={form}
        name="legalName"
        label="Full legal name"
        hint={`The agency will write to ${email}, your email in Settings.`}
        autoCapitalize="words"
      />
      <CheckField
        form={form}
        name="authorized"
        label="I have read the disclosure and authorize this check"
      />
    </Screen>
  );
}

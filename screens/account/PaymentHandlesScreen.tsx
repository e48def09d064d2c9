import { Screen, SubmitButton, useForm } from '../../components';
import { PaymentMethodFields } from '../../components/account/PaymentMethodFields';
import { profileForm, type Profile, type TypedProfile } from '../../data/account/profileFields';

interface PaymentHandlesScreenProps {
  profile: TypedProfile;
  cardsAvailable: boolean;
  onSave: (profile: Profile) => Promise<void>;
}

export function PaymentHandlesScreen({
  profile,
  cardsAvailable,
  onSave,
}: PaymentHandlesScreenProps) {
  const form = useForm(profileForm, profile, onSave);
  return (
    <Screen title="Payment handles" footer={<SubmitButton form={form} label="Save" />}>
      <PaymentMethodFields form={form} cardsAvailable={cardsAvailable} />
    </Screen>
  );
}

import { Screen, SubmitButton, useForm } from '../../components';
import { PaymentMethodFields } from '../../components/account/PaymentMethodFields';
import { ProfileFields } from '../../components/account/ProfileFields';
import { profileForm, type Profile } from '../../data/account/profileFields';
import { isProRole, roleLabels, type AdultRole } from '../../data/account/records';

interface ProfileSetupScreenProps {
  accountRole: AdultRole;
  cardsAvailable: boolean;
  onPickPhoto?: () => Promise<string | null>;
  onSubmit: (profile: Profile) => Promise<void>;
}

const blankPro = {
  bio: '',
  ratesCents: '',
  paymentMethods: { card: false, zelle: '', cashapp: '', venmo: '', checkPayee: '' },
};

export function ProfileSetupScreen({
  accountRole,
  cardsAvailable,
  onPickPhoto,
  onSubmit,
}: ProfileSetupScreenProps) {
  const pro = isProRole(accountRole) ? blankPro : null;
  const form = useForm(
    profileForm,
    { name: '', zip: '', sports: [], photoUrl: null, pro },
    onSubmit,
  );
  return (
    <Screen
      title="Set up your profile"
      subtitle={roleLabels[accountRole]}
      footer={<SubmitButton form={form} label="Save profile" />}
    >
      <ProfileFields form={form} accountRole={accountRole} onPickPhoto={onPickPhoto} />
      {pro && <PaymentMethodFields form={form} cardsAvailable={cardsAvailable} />}
    </Screen>
  );
}

import { savePaymentMethods, saveProfile } from '../../api/account/profile';
import { useFeedback } from '../../components';
import type { Profile, TypedProfile } from '../../data/account/profileFields';
import { centsAsTyped } from '../../domain/cents';
import { useAccount } from '../../hooks/account/useAccount';
import { useServices } from '../../hooks/handedIn';
import { usePhotoMerge } from '../../hooks/usePhotoMerge';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';
import { PaymentHandlesScreen } from '../../screens/account/PaymentHandlesScreen';
import { useAppNavigation } from '../useAppNavigation';

function useProfileEditing(saveFields: (uid: string, profile: Profile) => Promise<void>) {
  const navigation = useAppNavigation();
  const { toast } = useFeedback();
  const { user, pro } = useAccount();
  const mergePhoto = usePhotoMerge(user.photoUrl);
  const profile: TypedProfile = {
    ...user,
    pro: pro && { ...pro, ratesCents: centsAsTyped(pro.ratesCents) },
  };
  async function onSave(edited: Profile) {
    await saveFields(user.id, { ...edited, photoUrl: mergePhoto(edited.photoUrl) });
    toast('Saved');
    navigation.goBack();
  }
  return { profile, onSave };
}

export function EditProfileRoute() {
  return (
    <EditProfileScreen
      {...useProfileEditing(saveProfile)}
      accountRole={useAccount().user.role}
      onPickPhoto={usePhotoUpload('profile')}
    />
  );
}

export function PaymentHandlesRoute() {
  return (
    <PaymentHandlesScreen
      {...useProfileEditing(savePaymentMethods)}
      cardsAvailable={Boolean(useServices().cardPayments)}
    />
  );
}

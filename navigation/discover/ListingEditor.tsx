import { call } from '../../api/call';
import { useFeedback } from '../../components';
import type { ListingFormValues } from '../../data/discover/listingFields';
import type { ListingCore } from '../../data/discover/records';
import { composeListing, getListingZip } from '../../domain/discover/compose';
import { placeOfZip } from '../../domain/zips';
import { usePro } from '../../hooks/account/useAccount';
import { usePhotoMerge } from '../../hooks/usePhotoMerge';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useToday } from '../../hooks/useToday';
import { ListingEditorScreen } from '../../screens/discover/editor/ListingEditorScreen';
import { useAppNavigation } from '../useAppNavigation';
import { useListingCapabilities } from './listingActions';

interface ListingEditorProps {
  title: string;
  listing: ListingCore;
  /** Cancels the save by throwing a `Refusal`, which the form shows. */
  onBeforeSave?: (values: ListingFormValues) => Promise<void>;
  onSaved: () => void;
}

export function ListingEditor({ title, listing, onBeforeSave, onSaved }: ListingEditorProps) {
  const { navigate } = useAppNavigation();
  const { toast } = useFeedback();
  const owner = usePro();
  const today = useToday();
  const capabilities = useListingCapabilities();
  const pickPhoto = usePhotoUpload('listings');
  const mergePhoto = usePhotoMerge(listing.photoUrl);

  async function buildPreview(values: ListingFormValues) {
    const edited = { ...listing, ...values };
    const zipPlace = await placeOfZip(getListingZip(edited, owner));
    return composeListing(edited, owner, zipPlace, new Date());
  }

  async function saveListing(values: ListingFormValues) {
    await onBeforeSave?.(values);
    const teamId = listing.teamId ?? undefined;
    const photoUrl = mergePhoto(values.photoUrl);
    await call('saveListing', { ...values, photoUrl, listingId: listing.id, teamId });
    toast(values.publish ? 'Families can now find it in Discover' : 'Saved');
    onSaved();
  }

  return (
    <ListingEditorScreen
      title={title}
      listing={listing}
      today={today}
      capabilities={capabilities}
      onPickPhoto={pickPhoto}
      onPreview={buildPreview}
      onSave={saveListing}
      onEditProfile={() => navigate('EditProfile')}
    />
  );
}

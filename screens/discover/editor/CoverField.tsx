import Camera from 'lucide-react-native/icons/camera';
import { useWatch } from 'react-hook-form';
import { Button, Row } from '../../../components';
import { ListingCover } from '../../../components/discover/ListingCover';
import { space } from '../../../theme';
import type { ListingForm } from './listingForm';

interface CoverFieldProps {
  form: ListingForm;
  /** Resolves to the uploaded photo's URL, or to null if the picker was dismissed. */
  onPickPhoto: () => Promise<string | null>;
}

export function CoverField({ form, onPickPhoto }: CoverFieldProps) {
  const [sport, photoUrl] = useWatch({ control: form.control, name: ['sport', 'photoUrl'] });
  const setPhotoUrl = (url: string | null) => form.setValue('photoUrl', url, { shouldDirty: true });

  async function pickPhoto() {
    const url = await onPickPhoto();
    if (url) setPhotoUrl(url);
  }

  return (
    <ListingCover
      sport={sport}
      photoUrl={photoUrl}
      style={{ aspectRatio: 2, justifyContent: 'flex-end', padding: space.md }}
    >
      <Row wrap>
        <Button
          small
          icon={Camera}
          label={photoUrl ? 'Change photo' : 'Add a photo'}
          onPress={() => form.trackUpload(pickPhoto())}
        />
        {photoUrl ? (
          <Button small look="tinted" label="Remove photo" onPress={() => setPhotoUrl(null)} />
        ) : null}
      </Row>
    </ListingCover>
  );
}

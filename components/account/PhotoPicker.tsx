import Camera from 'lucide-react-native/icons/camera';
import { Avatar, Button, Row } from '..';

export interface PhotoPickerProps {
  name: string;
  photoUrl: string | null;
  onChange: (photoUrl: string | null) => void;
  trackUpload: (upload: Promise<void>) => Promise<void>;
  /** Absent where photos cannot be stored. */
  onPickPhoto?: () => Promise<string | null>;
}

export function PhotoPicker({
  name,
  photoUrl,
  onChange,
  trackUpload,
  onPickPhoto,
}: PhotoPickerProps) {
  if (!onPickPhoto) return null;
  const pickPhoto = async () => onChange((await onPickPhoto()) ?? photoUrl);
  return (
    <Row gap="md" wrap>
      <Avatar name={name} photoUrl={photoUrl} size={72} ringed />
      <Button
        small
        look="tinted"
        icon={Camera}
        label={photoUrl ? 'Change photo' : 'Add a photo'}
        onPress={() => trackUpload(pickPhoto())}
      />
      {photoUrl ? <Button small look="link" label="Remove" onPress={() => onChange(null)} /> : null}
    </Row>
  );
}

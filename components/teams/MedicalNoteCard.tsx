import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { MedicalNote } from '../../data/teams/records';
import { formatPhoneNumber } from '../../domain/teams/phoneNumber';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { Stack } from '../layout';
import { ListRow } from '../ListRow';

interface MedicalNoteCardProps {
  note: MedicalNote | null;
  onCall: (phoneNumber: string) => Promise<void>;
}

export function MedicalNoteCard({ note, onCall }: MedicalNoteCardProps) {
  return (
    <Stack gap="sm">
      {note?.contactPhone ? (
        <ListRow
          leading={<IconTile icon={Siren} />}
          title={note.contactName}
          detail={formatPhoneNumber(note.contactPhone)}
          trailing={
            <IconButton
              icon={Phone}
              look="primary"
              label={`Call ${note.contactName}`}
              onPress={() => onCall(note.contactPhone)}
            />
          }
        />
      ) : (
        <Banner icon={Siren} message="No emergency contact yet." />
      )}
      <Banner
        icon={HeartPulse}
        tone={note?.allergies ? 'attention' : 'info'}
        message={
          note?.allergies
            ? `Allergies and medical needs: ${note.allergies}`
            : 'No allergy note has been added.'
        }
      />
    </Stack>
  );
}

import MailX from 'lucide-react-native/icons/mail-x';
import { Button, Outcome, Screen } from '../../components';

interface ClosedInvitationScreenProps {
  explanation: string;
  onClose: () => void;
}

export function ClosedInvitationScreen({ explanation, onClose }: ClosedInvitationScreenProps) {
  return (
    <Screen title="Invitation" footer={<Button label="Done" look="outline" onPress={onClose} />}>
      <Outcome muted icon={MailX} title="This link can’t be used" message={explanation} />
    </Screen>
  );
}

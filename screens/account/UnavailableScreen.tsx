import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { Button, Outcome, Screen } from '../../components';

interface UnavailableScreenProps {
  title: string;
  message: string;
  onSignOut?: () => Promise<void>;
}

/** Shown in place of the whole app when there is no way in. */
export function UnavailableScreen({ title, message, onSignOut }: UnavailableScreenProps) {
  return (
    <Screen
      title="Pinnie"
      footer={onSignOut && <Button label="Sign out" look="outline" onPress={onSignOut} />}
    >
      <Outcome muted icon={CircleSlash} title={title} message={message} />
    </Screen>
  );
}

import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { Outcome, Screen } from '../../components';

interface UnavailableScreenProps {
  title: string;
  message: string;
}

/** Shown in place of the whole app when there is no way in. */
export function UnavailableScreen({ title, message }: UnavailableScreenProps) {
  return (
    <Screen title="Pinnie">
      <Outcome muted icon={CircleSlash} title={title} message={message} />
    </Screen>
  );
}

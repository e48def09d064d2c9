import Lock from 'lucide-react-native/icons/lock';
import { Outcome, Screen } from '..';

/** What a child sees in place of an area that is turned off. */
export function AskYourParent({ area }: { area: string }) {
  return (
    <Screen title={area}>
      <Outcome muted icon={Lock} title="Ask your parent" message="They can turn this on for you." />
    </Screen>
  );
}

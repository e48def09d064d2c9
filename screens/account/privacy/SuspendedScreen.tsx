import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { Button, Outcome, Screen } from '../../../components';
import {
  ChildDataMenus,
  type ChildDataMenusProps,
} from '../../../components/account/ChildDataMenus';

interface SuspendedScreenProps extends ChildDataMenusProps {
  onSignOut: () => Promise<void>;
}

/** Replaces the whole app. A suspended parent can still export or erase a child's data. */
export function SuspendedScreen({ family, buildChildMenu, onSignOut }: SuspendedScreenProps) {
  return (
    <Screen title="Pinnie" footer={<Button label="Sign out" look="outline" onPress={onSignOut} />}>
      <Outcome
        muted
        icon={CircleSlash}
        title="This account is suspended"
        message="Pinnie’s safety team suspended it after reviewing a report."
      />
      <ChildDataMenus family={family} buildChildMenu={buildChildMenu} />
    </Screen>
  );
}

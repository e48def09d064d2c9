import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { Button, Loaded, Outcome, Screen } from '../../../components';
import { Menu, type MenuItem } from '../../../components/Menu';
import type { ChildSummary } from '../../../data/account/privacy/calls';
import type { Loadable } from '../../../data/loadable';

interface SuspendedScreenProps {
  family: Loadable<ChildSummary[]>;
  buildChildMenu: (child: ChildSummary) => MenuItem[];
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
      <Loaded state={family}>
        {(children) =>
          children.map((child) => (
            <Menu key={child.id} title={child.firstName} items={buildChildMenu(child)} />
          ))
        }
      </Loaded>
    </Screen>
  );
}

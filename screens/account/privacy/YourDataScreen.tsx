import Download from 'lucide-react-native/icons/download';
import { Button, Card, Loaded, Screen, Text } from '../../../components';
import { Menu, type MenuItem } from '../../../components/Menu';
import type { Child } from '../../../data/family/records';
import type { Loadable } from '../../../data/loadable';

interface YourDataScreenProps {
  family: Loadable<Child[]>;
  buildChildMenu: (child: Child) => MenuItem[];
  onExport: () => Promise<void>;
}

export function YourDataScreen({ family, buildChildMenu, onExport }: YourDataScreenProps) {
  return (
    <Screen title="Your data">
      <Card fill="tint">
        <Text variant="heading" role="heading" aria-level={2}>
          Take a copy
        </Text>
        <Text color="secondary">
          One file with what Pinnie holds about you and the children you manage: profiles, bookings,
          teams, invoices and messages.
        </Text>
        <Button label="Export everything" icon={Download} onPress={onExport} />
      </Card>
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

import Download from 'lucide-react-native/icons/download';
import { Button, Card, Screen, Text } from '../../../components';
import {
  ChildDataMenus,
  type ChildDataMenusProps,
} from '../../../components/account/ChildDataMenus';

interface YourDataScreenProps extends ChildDataMenusProps {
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
      <ChildDataMenus family={family} buildChildMenu={buildChildMenu} />
    </Screen>
  );
}

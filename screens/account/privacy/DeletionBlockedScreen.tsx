import Receipt from 'lucide-react-native/icons/receipt';
import { ListRow, Outcome, Screen, Stack } from '../../../components';
import type { DeletionBlocker } from '../../../data/account/privacy/calls';
import { counted } from '../../../domain/words';

interface DeletionBlockedScreenProps {
  blockers: DeletionBlocker[];
  onOpen: (invoiceId: string) => void;
}

export function DeletionBlockedScreen({ blockers, onOpen }: DeletionBlockedScreenProps) {
  return (
    <Screen title="Delete account">
      <Outcome
        muted
        icon={Receipt}
        title={`Settle or void ${counted(blockers.length, 'invoice')} first`}
        message="You can delete your account as soon as no money is owed."
      />
      <Stack gap="sm">
        {blockers.map(({ invoiceId, title, remedy }) => (
          <ListRow
            key={invoiceId}
            title={title}
            detail={remedy}
            onPress={() => onOpen(invoiceId)}
          />
        ))}
      </Stack>
    </Screen>
  );
}

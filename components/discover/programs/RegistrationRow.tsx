import { Badge, IconTile, ListRow } from '../..';
import type { Registration } from '../../../data/discover/programs/records';
import { formatDays } from '../../../domain/discover/format';
import { getRegistrationBadge } from '../badges';
import { listingIcons } from '../listingIcons';

interface RegistrationRowProps {
  registration: Registration;
  onOpen: (registrationId: string) => void;
}

export function RegistrationRow({ registration, onOpen }: RegistrationRowProps) {
  const { id, childName, program } = registration;
  return (
    <ListRow
      leading={<IconTile icon={listingIcons[program.type]} />}
      title={childName}
      detail={[program.title, formatDays(program)]}
      onPress={() => onOpen(id)}
    >
      <Badge {...getRegistrationBadge(registration)} />
    </ListRow>
  );
}

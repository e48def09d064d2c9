import { Badge, ListRow, Text } from '..';
import type { AgendaEntry } from '../../data/calendar/items';
import { formatEntryPeople, formatEntryTime, joinLabels } from '../../domain/calendar/entryLabels';
import { getEntryBadges } from './entryBadges';
import { KindTile } from './KindTile';

interface AgendaRowProps {
  entry: AgendaEntry;
  /** When set, the row includes the entry's day, relative to `today`. */
  today?: string;
  onOpen: (path: string) => void;
}

export function AgendaRow({ entry, today, onOpen }: AgendaRowProps) {
  const { item, clashes } = entry;
  const badges = getEntryBadges(entry);
  return (
    <ListRow
      leading={<KindTile kind={item.kind} />}
      title={item.title}
      detail={[
        formatEntryTime(entry, today),
        formatEntryPeople(entry),
        item.place,
        joinLabels(item.notes),
      ]}
      onPress={() => onOpen(item.path)}
    >
      {badges.length > 0 && (
        <>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
          {clashes.map((clash) => (
            <Text key={clash} variant="detail" color="error">
              {clash}
            </Text>
          ))}
        </>
      )}
    </ListRow>
  );
}

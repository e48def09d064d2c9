import { Avatar, ListRow, Section, Sheet, Text } from '..';
import type { IdentifiedMember, ReadReceipts } from '../../domain/messages/members';

interface ReadReceiptsSheetProps {
  receipts: ReadReceipts;
  onClose: () => void;
}

export function ReadReceiptsSheet({ receipts: { seen, unseen }, onClose }: ReadReceiptsSheetProps) {
  return (
    <Sheet title="Who has seen this" onClose={onClose}>
      <MemberSection title="Not seen yet" members={unseen} />
      <MemberSection title="Seen" members={seen} />
      {seen.length + unseen.length === 0 && (
        <Text color="secondary">Families will see this once they join the team.</Text>
      )}
    </Sheet>
  );
}

function MemberSection({ title, members }: { title: string; members: IdentifiedMember[] }) {
  if (members.length === 0) return null;
  return (
    <Section title={`${title} (${members.length})`}>
      {members.map(({ id, name, photoUrl }) => (
        <ListRow
          key={id}
          frame="bare"
          title={name}
          leading={<Avatar name={name} photoUrl={photoUrl} size={36} />}
        />
      ))}
    </Section>
  );
}

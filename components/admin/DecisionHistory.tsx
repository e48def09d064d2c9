import { ListRow, Section } from '..';
import type { AdminDecision } from '../../data/admin/records';
import { formatWhen, localZone } from '../../domain/timeLabels';

export function DecisionHistory({ decisions }: { decisions: AdminDecision[] }) {
  if (decisions.length === 0) return null;
  return (
    <Section title="On record">
      {[...decisions]
        .sort((a, b) => +b.decidedAt - +a.decidedAt)
        .map(({ id, note, decidedAt }) => (
          <ListRow key={id} title={note} detail={formatWhen(decidedAt, localZone())} />
        ))}
    </Section>
  );
}

import { Facts, Screen, Text } from '../../../components';
import type { Registration } from '../../../data/discover/programs/records';
import { listingTypeLabels } from '../../../data/discover/records';
import { formatDays, formatHours } from '../../../domain/discover/format';

/** A child's view of their registration. It omits the fee, the parent's note and the decision. */
export function ChildProgramScreen({ registration }: { registration: Registration }) {
  const { program, status } = registration;
  const isAttending = status === 'submitted' || status === 'accepted';
  return (
    <Screen title={listingTypeLabels[program.type]}>
      <Text variant="title" role="heading" aria-level={2}>
        {program.title}
      </Text>
      <Facts
        rows={{
          Status: !isAttending && 'No longer on your calendar',
          When: formatDays(program),
          Time: formatHours(program),
          Where: program.address,
        }}
      />
    </Screen>
  );
}

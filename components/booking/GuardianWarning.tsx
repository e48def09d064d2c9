import { Banner } from '..';
import type { Child } from '../../data/family/records';
import { getSharedGuardianIds } from '../../domain/booking/sides';
import { listed } from '../../domain/words';

/** Warns when one booking for all of `selectedChildren` would be hidden from a guardian of some. */
export function GuardianWarning({ selectedChildren }: { selectedChildren: Child[] }) {
  const sharedCount = getSharedGuardianIds(selectedChildren).length;
  const names = selectedChildren
    .filter(({ guardianIds }) => guardianIds.length > sharedCount)
    .map(({ firstName }) => firstName);
  if (names.length === 0) return null;
  return (
    <Banner
      tone="attention"
      message={`Not every guardian of ${listed(names)} will see this booking. Book each child separately if they should.`}
    />
  );
}

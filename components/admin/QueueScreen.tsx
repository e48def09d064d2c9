import type { ReactNode } from 'react';
import { Screen, ScrollingTabs, type Option } from '..';

interface QueueScreenProps<Status> {
  title: string;
  statuses: readonly Option<Status>[];
  status: Status;
  onStatus: (status: Status) => void;
  children: ReactNode;
}

/** The frame of an admin queue: status tabs above a List. */
export function QueueScreen<Status>({
  title,
  statuses,
  status,
  onStatus,
  children,
}: QueueScreenProps<Status>) {
  return (
    <Screen
      fixed
      subtitle="Pinnie admin"
      title={title}
      toolbar={
        <ScrollingTabs label="Status" options={statuses} value={status} onChange={onStatus} />
      }
    >
      {children}
    </Screen>
  );
}

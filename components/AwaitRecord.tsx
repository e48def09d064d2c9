import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { Loadable } from '../data/loadable';
import { EmptyState } from './EmptyState';
import { LoadStatus } from './Loaded';
import { Screen } from './Screen';

interface AwaitRecordProps<Data> {
  /** The header's title while there is nothing to show. */
  title: string;
  state: Loadable<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Stands in for a whole screen while its record is loading, has failed or is gone. */
export function AwaitRecord<Data>({ title, state, children }: AwaitRecordProps<Data>) {
  if (state.data !== undefined && state.data !== null) return children(state.data);
  return (
    <Screen title={title}>
      <LoadStatus state={state} />
      {state.data === null && (
        <EmptyState
          icon={SearchX}
          title="This is no longer here"
          message="It may have been removed."
        />
      )}
    </Screen>
  );
}

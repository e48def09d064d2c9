import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Loadable } from '../data/loadable';
import { space, useTheme } from '../theme';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

export function Spinner() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading" color={colors.text} style={{ padding: space.xl }} />
  );
}

/** What stands in for data that is loading or has failed. Nothing, once all is well. */
export function LoadStatus({ state }: { state: Loadable<unknown> }) {
  const retry = { label: 'Try again', onPress: state.retry };
  if (!state.error) return state.data === undefined ? <Spinner /> : null;
  return state.data === undefined ? (
    <EmptyState icon={CloudOff} title="This didn’t load" message={state.error} action={retry} />
  ) : (
    <Banner tone="attention" message={`This may be out of date. ${state.error}`} action={retry} />
  );
}

interface LoadedProps<Data> {
  state: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ state, children }: LoadedProps<Data>) {
  return (
    <>
      <LoadStatus state={state} />
      {state.data !== undefined && children(state.data)}
    </>
  );
}

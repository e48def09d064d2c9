import { useNavigationState, usePreventRemove, useRoute } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useFeedback } from '../components';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { discardQuestion } from '../components/feedbackContext';
import { FrameContext } from '../components/frameContext';
import { useNetwork } from '../stores/network';
import { useAppNavigation } from './useAppNavigation';

/** Wraps every route: Back, the offline state, the unsaved-changes question, and crashes. */
export function RouteFrame({ aboveTabs, children }: { aboveTabs?: boolean; children: ReactNode }) {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const online = useNetwork((state) => state.online);
  const { confirm, reportIfUnexpected } = useFeedback();
  const [guards, setGuards] = useState<(() => boolean)[]>([]);

  usePreventRemove(guards.length > 0, async ({ data }) => {
    const unsaved = guards.some((hasUnsaved) => hasUnsaved());
    if (!unsaved || (await confirm(discardQuestion))) navigation.dispatch(data.action);
  });

  const guardUnsaved = useCallback((guard: () => boolean) => {
    setGuards((all) => [...all, guard]);
    return () => setGuards((all) => all.filter((other) => other !== guard));
  }, []);

  const frame = useMemo(() => {
    const goBack = aboveTabs || isFirst ? undefined : () => navigation.goBack();
    return { online, aboveTabs, guardUnsaved, goBack, isFocused: () => navigation.isFocused() };
  }, [online, aboveTabs, guardUnsaved, isFirst, navigation]);

  return (
    <FrameContext value={frame}>
      <ErrorBoundary onError={reportIfUnexpected}>{children}</ErrorBoundary>
    </FrameContext>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onRefocus` each time the route regains focus, but not when it is first shown. */
export function useRefocusEffect(onRefocus: () => void): void {
  const isFocused = useIsFocused();
  const wasFocusedBefore = useRef(false);
  const handleRefocus = useEffectEvent(onRefocus);
  useEffect(() => {
    if (!isFocused) return;
    if (wasFocusedBefore.current) handleRefocus();
    wasFocusedBefore.current = true;
  }, [isFocused]);
}

import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { FrameContext } from './frameContext';

/** While `onBack` is set and the route is focused, Android's Back calls it instead of leaving. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const { isFocused } = use(FrameContext);
  const handleBackPress = useEffectEvent(() => {
    if (!isFocused()) return false;
    onBack?.();
    return true;
  });

  // The newest listener runs first, so resubscribing on each render would preempt an open Sheet.
  const isEnabled = Platform.OS === 'android' && onBack !== undefined;
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}

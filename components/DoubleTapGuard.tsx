import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const doubleTapTimeoutMs = 400;

/**
 * Ignores touches briefly after mounting. Use it around a button that needs no input and appears
 * where the previous button was, so that a double tap does not press both.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), doubleTapTimeoutMs);
    return () => clearTimeout(timer);
  }, []);
  return <View style={{ pointerEvents: isEnabled ? 'auto' : 'none' }}>{children}</View>;
}

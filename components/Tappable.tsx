import { useRef, useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useFeedback } from './feedbackContext';

export type PressHandler = () => unknown;

interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** If it returns a promise, further taps wait for it, and a failure is shown. */
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

/** The base of every control: a role, a pressed look, and no double taps. */
export function Tappable({ onPress, style, children, disabled, ...rest }: TappableProps) {
  const { showFailure } = useFeedback();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function press() {
    if (running.current) return;
    running.current = true;
    try {
      const work = onPress();
      if (work instanceof Promise) {
        setBusy(true);
        await work;
      }
    } catch (error) {
      showFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return (
    <Pressable
      role="button"
      aria-busy={busy}
      {...rest}
      disabled={disabled}
      onPress={() => void press()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.85, transform: [{ scale: 0.98 }] },
        disabled && { opacity: 0.5 },
      ]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

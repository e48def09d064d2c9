import { useCallback, useRef, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../theme';
import { useFeedback } from './feedbackContext';
import { FeedbackProvider } from './FeedbackProvider';
import { BackListenerContext, type AddBackListener } from './sheetContexts';

interface FullScreenModalProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's Back and a browser's Escape, unless a Sheet is open in the modal. */
  onClose: () => void;
  children: ReactNode;
}

/** A Modal is a separate native window, so it needs its own gesture root, sheets and toasts. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps) {
  const { colors } = useTheme();
  const { reportIfUnexpected } = useFeedback();
  const backListeners = useRef<(() => void)[]>([]);

  const addBackListener = useCallback<AddBackListener>((listener) => {
    backListeners.current.push(listener);
    return () => {
      backListeners.current = backListeners.current.filter((other) => other !== listener);
    };
  }, []);

  function handleBackPress() {
    const listener = backListeners.current.at(-1) ?? onClose;
    listener();
  }

  return (
    <Modal
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleBackPress}
    >
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.scrim }}>
        <BackListenerContext value={addBackListener}>
          <FeedbackProvider onUnexpectedError={reportIfUnexpected}>{children}</FeedbackProvider>
        </BackListenerContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Refusal, sentenceFor } from '../data/refusal';
import { columnWidth, radius, space, useTheme } from '../theme';
import { Button } from './Button';
import { FeedbackContext, type Feedback, type Question } from './feedbackContext';
import { Stack } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface FeedbackProviderProps {
  onUnexpectedError: (error: unknown) => void;
  children: ReactNode;
}

interface ToastProps {
  message: string;
  failed: boolean;
}

type OpenQuestion = Question & { answer: (yes: boolean) => void };

/** Hosts what floats over every screen: sheets, confirmations and toasts. */
export function FeedbackProvider({ onUnexpectedError, children }: FeedbackProviderProps) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.failed ? 7000 : 3000);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo((): Feedback => {
    const reportIfUnexpected = (error: unknown) => {
      if (!(error instanceof Refusal)) onUnexpectedError(error);
    };
    return {
      reportIfUnexpected,
      toast: (message) => setToast({ message, failed: false }),
      showFailure(error) {
        reportIfUnexpected(error);
        setToast({ message: sentenceFor(error), failed: true });
      },
      confirm: (asked) =>
        new Promise<boolean>((answer) => setQuestion({ ...asked, answer })).finally(() =>
          setQuestion(null),
        ),
    };
  }, [onUnexpectedError]);

  return (
    <FeedbackContext value={feedback}>
      <BottomSheetModalProvider>
        {children}
        {question && <ConfirmSheet {...question} />}
      </BottomSheetModalProvider>
      {toast && <Toast {...toast} />}
    </FeedbackContext>
  );
}

function ConfirmSheet({ title, message, confirmLabel, cancelLabel, danger, answer }: OpenQuestion) {
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <Text color="secondary">{message}</Text>
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          look={danger ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <Button label={cancelLabel ?? 'Not now'} look="tinted" onPress={() => answer(false)} />
      </Stack>
    </Sheet>
  );
}

function Toast({ message, failed }: ToastProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role={failed ? 'alert' : 'status'}
      style={{
        position: 'absolute',
        top: insets.top + space.sm,
        alignSelf: 'center',
        width: '92%',
        maxWidth: columnWidth.app,
        padding: 14,
        pointerEvents: 'none',
        borderRadius: radius.card,
        backgroundColor: failed ? colors.error : colors.strong,
      }}
    >
      <Text variant="strong" color="onStrong" numberOfLines={failed ? undefined : 4}>
        {message}
      </Text>
    </View>
  );
}

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';
import { Refusal, sentenceFor } from '../data/refusal';
import { Button } from './Button';
import { ErrorBoundary } from './ErrorBoundary';
import { FeedbackContext, type Feedback, type Question } from './feedbackContext';
import { Stack } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Toasts, useToastState } from './Toasts';

interface FeedbackProviderProps {
  onUnexpectedError: (error: unknown) => void;
  children: ReactNode;
}

type OpenQuestion = Question & { answer: (yes: boolean) => void };

/** Hosts what floats over every screen: sheets, confirmations and toasts. */
export function FeedbackProvider({ onUnexpectedError, children }: FeedbackProviderProps) {
  const [toast, setToast] = useToastState();
  const [notice, setNotice] = useToastState();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);

  const feedback = useMemo((): Feedback => {
    const reportIfUnexpected = (error: unknown) => {
      if (!(error instanceof Refusal)) onUnexpectedError(error);
    };
    return {
      reportIfUnexpected,
      toast: (message) => setToast({ kind: 'success', message }),
      showNotice: ({ title, body }) => setNotice({ kind: 'notice', message: title, detail: body }),
      showFailure(error) {
        reportIfUnexpected(error);
        setToast({ kind: 'failure', message: sentenceFor(error) });
      },
      confirm: (asked) =>
        new Promise<boolean>((answer) => setQuestion({ ...asked, answer })).finally(() =>
          setQuestion(null),
        ),
    };
  }, [onUnexpectedError, setNotice, setToast]);

  return (
    <FeedbackContext value={feedback}>
      {/* Sheets render inside their provider, outside the boundary of the screen that opened them. */}
      <ErrorBoundary onError={onUnexpectedError}>
        <BottomSheetModalProvider>
          {children}
          {question && <ConfirmSheet {...question} />}
        </BottomSheetModalProvider>
      </ErrorBoundary>
      <Toasts toasts={[toast, notice]} />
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

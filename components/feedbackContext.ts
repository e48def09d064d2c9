import { createContext, use } from 'react';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export const discardQuestion: Question = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

export interface Feedback {
  toast(message: string): void;
  /** Shows an incoming notice below any toast, without replacing it. */
  showNotice(notice: { title: string; body: string }): void;
  /** Tells the person why something failed. */
  showFailure(error: unknown): void;
  /** Sends a crash report, unless the error is an ordinary refusal. */
  reportIfUnexpected(error: unknown): void;
  /** Asks in a sheet, since `Alert.alert` does nothing in a browser. */
  confirm(question: Question): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider above it.');
  return feedback;
}

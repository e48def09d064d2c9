import { Button, useFeedback } from '..';

interface CancelPlanButtonProps {
  /** Shown in the confirmation question. */
  message: string;
  onCancel: () => Promise<void>;
}

export function CancelPlanButton({ message, onCancel }: CancelPlanButtonProps) {
  const { confirm } = useFeedback();

  async function confirmAndCancel() {
    const isConfirmed = await confirm({
      title: 'Cancel your plan?',
      message,
      confirmLabel: 'Stop renewing',
      cancelLabel: 'Keep my plan',
      danger: true,
    });
    if (isConfirmed) await onCancel();
  }

  return <Button look="link" label="Cancel my plan" onPress={confirmAndCancel} />;
}

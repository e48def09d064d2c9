import { requireOnline } from '../../api/network';
import { CardSheet } from '../../components/money/CardSheet';
import { available } from '../../data/refusal';
import { useAccount } from '../../hooks/account/useAccount';
import { useServices } from '../../hooks/handedIn';

interface CardCheckSheetProps {
  onChecked: (cardCheckId: string) => Promise<unknown>;
  onClose: () => void;
}

/** Shows that the user is an adult by a card check that charges nothing. */
export function CardCheckSheet({ onChecked, onClose }: CardCheckSheetProps) {
  const { cardPayments } = useServices();
  const { user } = useAccount();
  return (
    <CardSheet
      title="Confirm with a card"
      note="Your card is checked, and nothing is charged."
      submitLabel="Check my card"
      onSubmit={async (card) => {
        requireOnline();
        await onChecked(await available(cardPayments, 'The card check').check(card, user.id));
      }}
      onClose={onClose}
    />
  );
}

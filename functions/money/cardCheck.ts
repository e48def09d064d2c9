import { available, Refusal } from '../../data/refusal';
import type { CallContext } from '../core/context';

/** Refuses unless the card vendor confirms that the caller's card passed this check. */
export async function requireCardCheck(
  { services, caller }: CallContext,
  cardCheckId: string,
): Promise<void> {
  const cards = available(services.cards, 'The card check');
  if ((await cards.getCheckedUserId(cardCheckId)) !== caller.id) {
    throw new Refusal('card-unconfirmed', 'We couldn’t confirm that card. Please try again.');
  }
}

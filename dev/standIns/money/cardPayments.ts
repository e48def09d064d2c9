import { formatCardNumber, type Card } from '../../../data/money/card';
import { Refusal } from '../../../data/refusal';
import type { CardPayments } from '../../../services/CardPayments';
import { devAction } from '../../devAction';
import { testCards } from './testCards';

function requireApproval(card: Card): void {
  const number = formatCardNumber(card.number);
  if (number === testCards.approved) return;
  const why = number === testCards.noFunds ? ' for lack of funds' : '';
  const sentence = `Your card was declined${why}. Nothing was charged. Try another card.`;
  throw new Refusal('card-declined', sentence);
}

/** Judges the card on the phone, and writes only the approval to the dev ledger. */
export const localCardPayments: CardPayments = {
  async charge(card, charge) {
    requireApproval(card);
    return devAction('approveCharge', charge);
  },
  async check(card, userId) {
    requireApproval(card);
    return devAction('approveCardCheck', userId);
  },
};

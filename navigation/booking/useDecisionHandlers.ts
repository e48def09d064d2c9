import { call } from '../../api/call';
import { useFeedback } from '../../components';
import type { DecisionHandlers } from '../../components/booking/DecisionPanel';
import { formatPrice } from '../../domain/cents';

export function useDecisionHandlers(): DecisionHandlers {
  const { confirm, toast } = useFeedback();
  const confirmDecline = (title: string, message: string) =>
    confirm({ title, message, confirmLabel: 'Yes, decline', danger: true });

  return {
    async onRespond({ first: booking, weeks }, decision) {
      const seriesId = weeks.length > 1 ? booking.seriesId : null;
      if (decision === 'decline') {
        const title = seriesId ? `Decline all ${weeks.length} weeks?` : 'Decline this request?';
        const message = `We’ll tell ${booking.parentName}, and the time opens up again.`;
        if (!(await confirmDecline(title, message))) return;
      }
      if (seriesId) await call('respondSeries', { seriesId, decision });
      else await call('respondBooking', { bookingId: booking.id, decision });
      toast(decision === 'confirm' ? 'Booking confirmed' : 'Request declined');
    },

    async onRespondToMove(booking, move, decision) {
      if (decision === 'decline') {
        const message = 'The session stays at its current time.';
        if (!(await confirmDecline('Decline this move?', message))) return;
      }
      await call('respondMove', {
        bookingId: booking.id,
        start: move.start.toISOString(),
        decision,
      });
      toast(decision === 'confirm' ? 'Session moved' : 'Move declined');
    },

    async onDecideLateFee({ id: bookingId, priceCents, parentName }, lateFee) {
      const verb = lateFee === 'kept' ? 'Keep' : 'Waive';
      const isConfirmed = await confirm({
        title: `${verb} the ${formatPrice(priceCents)} charge?`,
        message:
          lateFee === 'kept'
            ? `We’ll tell ${parentName} that the invoice still stands.`
            : 'An unpaid invoice is voided, and a paid one is marked for a refund.',
        confirmLabel: `Yes, ${verb.toLowerCase()} it`,
      });
      if (isConfirmed) await call('decideLateFee', { bookingId, lateFee });
    },
  };
}

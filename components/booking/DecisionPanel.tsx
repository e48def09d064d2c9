import { Button, Row, Stack, Text, type Action } from '..';
import type { Decision } from '../../data/booking/calls';
import type { Booking, Move } from '../../data/booking/records';
import type { RequestGroup } from '../../domain/booking/series';
import { formatBookedChildren } from '../../domain/booking/sides';
import { getRequestExpiry } from '../../domain/booking/status';
import { formatPrice } from '../../domain/cents';
import { formatWhen } from '../../domain/timeLabels';

export interface DecisionHandlers {
  onRespond: (group: RequestGroup, decision: Decision) => Promise<void>;
  onRespondToMove: (booking: Booking, move: Move, decision: Decision) => Promise<void>;
  onDecideLateFee: (booking: Booking, lateFee: 'kept' | 'waived') => Promise<void>;
}

interface DecisionPanelProps {
  /** `group.first.awaitsPro` must be true. */
  group: RequestGroup;
  handlers: DecisionHandlers;
}

/** The pro's two choices for a pending request, move or late fee. */
export function DecisionPanel({ group, handlers }: DecisionPanelProps) {
  const { prompt, secondary, primary } = getChoices(group, handlers);
  const childNames = formatBookedChildren(group.first);
  return (
    <Stack gap="sm">
      <Text variant="detail">{prompt}</Text>
      <Row style={{ alignItems: 'stretch' }}>
        <Button
          {...secondary}
          name={`${secondary.label} for ${childNames}`}
          look="outline"
          small
          grow
        />
        <Button {...primary} name={`${primary.label} for ${childNames}`} small grow />
      </Row>
    </Stack>
  );
}

function getChoices(
  group: RequestGroup,
  { onRespond, onRespondToMove, onDecideLateFee }: DecisionHandlers,
): { prompt: string; secondary: Action; primary: Action } {
  const { first: booking, weeks } = group;
  const { move, timeZone } = booking;
  if (move) {
    return {
      prompt: `The family asks to move this to ${formatWhen(move.start, timeZone)}.`,
      secondary: {
        label: 'Decline move',
        onPress: () => onRespondToMove(booking, move, 'decline'),
      },
      primary: { label: 'Confirm move', onPress: () => onRespondToMove(booking, move, 'confirm') },
    };
  }
  if (booking.lateFee === 'undecided') {
    return {
      prompt: `You choose whether the ${formatPrice(booking.priceCents)} invoice still stands.`,
      secondary: { label: 'Waive charge', onPress: () => onDecideLateFee(booking, 'waived') },
      primary: { label: 'Keep charge', onPress: () => onDecideLateFee(booking, 'kept') },
    };
  }
  const suffix = weeks.length > 1 ? ` all ${weeks.length}` : '';
  return {
    prompt: `Answer by ${formatWhen(getRequestExpiry(booking), timeZone)}.`,
    secondary: { label: `Decline${suffix}`, onPress: () => onRespond(group, 'decline') },
    primary: { label: `Confirm${suffix}`, onPress: () => onRespond(group, 'confirm') },
  };
}

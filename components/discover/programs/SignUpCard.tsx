import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Avatar, Button, Card, IconButton, ListRow, Row, Text, useFeedback } from '../..';
import type { Decision, Registration } from '../../../data/discover/programs/records';
import type { Listing } from '../../../data/discover/records';
import { getWaitlistPosition } from '../../../domain/discover/programs/enrollment';
import { canDecide } from '../../../domain/discover/programs/signUp';
import { ageOf } from '../../../domain/family/age';
import { dayIn } from '../../../domain/time';
import { formatDay } from '../../../domain/timeLabels';

export interface SignUpActions {
  onDecide: (registration: Registration, decision: Decision) => Promise<void>;
  onOpenInvoice: (invoiceId: string) => void;
  /** Undefined unless the organizer is in good standing. */
  onMessage?: (parentId: string) => unknown;
}

interface SignUpCardProps extends SignUpActions {
  registration: Registration;
  listing: Listing;
  now: Date;
}

function describeConsequences({ status, invoiceId, joinedRoster }: Registration): string {
  const isAccepted = status === 'accepted';
  return [
    'The family is told right away.',
    isAccepted && invoiceId && 'Their invoice is voided, or marked for a refund if they have paid.',
    isAccepted && joinedRoster && 'The player leaves the roster.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** One registration as its organizer sees it, with the decisions that its status allows. */
export function SignUpCard(props: SignUpCardProps) {
  const { registration, listing, now, onDecide, onOpenInvoice, onMessage } = props;
  const { id, status, childName, parentId, parentName, note, invoiceId } = registration;
  const { confirm } = useFeedback();
  const position = getWaitlistPosition(listing, id);
  const submittedDay = formatDay(dayIn(registration.submittedAt, listing.timeZone), 'date');

  async function confirmAndDecide(decision: Decision, verb: string) {
    const isConfirmed = await confirm({
      title: `${verb} ${childName}?`,
      message: describeConsequences(registration),
      confirmLabel: `Yes, ${verb.toLowerCase()}`,
      danger: decision === 'decline',
    });
    if (isConfirmed) await onDecide(registration, decision);
  }

  return (
    <Card>
      <ListRow
        frame="bare"
        leading={<Avatar name={childName} />}
        title={`${childName}, age ${ageOf(registration.birthYear, now)}`}
        detail={[
          `${parentName} · ${submittedDay}`,
          position !== null && `Number ${position} in line`,
        ]}
        trailing={
          onMessage &&
          parentId !== listing.ownerId && (
            <IconButton
              icon={MessageCircle}
              label={`Message ${parentName}`}
              onPress={() => onMessage(parentId)}
            />
          )
        }
      />
      {note ? <Text variant="detail">{`“${note}”`}</Text> : null}
      {canDecide(registration) && (
        <Row>
          {status !== 'accepted' && (
            <Button
              small
              grow
              label="Accept"
              name={`Accept ${childName}`}
              onPress={() => onDecide(registration, 'accept')}
            />
          )}
          {status === 'accepted' && invoiceId !== null && (
            <Button
              small
              grow
              look="tinted"
              label="Invoice"
              name={`Invoice for ${childName}`}
              onPress={() => onOpenInvoice(invoiceId)}
            />
          )}
          {status !== 'waitlisted' && (
            <Button
              small
              grow
              look="outline"
              label="Waitlist"
              name={`Waitlist ${childName}`}
              onPress={() => confirmAndDecide('waitlist', 'Waitlist')}
            />
          )}
          {status !== 'declined' && (
            <Button
              small
              grow
              look="outline"
              label="Decline"
              name={`Decline ${childName}`}
              onPress={() => confirmAndDecide('decline', 'Decline')}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

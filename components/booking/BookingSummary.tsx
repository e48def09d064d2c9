import { Facts } from '..';
import { formatSeriesDates } from '../../domain/booking/series';
import { formatPrice } from '../../domain/cents';
import { dayIn, type Span } from '../../domain/time';
import { formatDay, formatSpan } from '../../domain/timeLabels';
import { counted } from '../../domain/words';

interface BookingSummaryProps {
  /** Omitted in the pro's own view. */
  proName?: string;
  childNames: string;
  /** One session, or the weeks of a series in start order. */
  sessions: readonly (Span & { place: string })[];
  timeZone: string;
  /** Null hides the price, as for a child. */
  totalCents: number | null;
  parentName?: string;
}

export function BookingSummary(props: BookingSummaryProps) {
  const { proName, childNames, sessions, timeZone, totalCents, parentName } = props;
  const [first] = sessions;
  if (!first) return null;
  const dates =
    sessions.length > 1
      ? { [counted(sessions.length, 'week')]: formatSeriesDates(sessions, timeZone) }
      : { Date: formatDay(dayIn(first.start, timeZone)) };
  return (
    <Facts
      rows={{
        With: proName,
        For: childNames,
        ...dates,
        Time: formatSpan(first, timeZone),
        Where: first.place,
        'Booked by': parentName,
        Total: totalCents !== null && formatPrice(totalCents),
      }}
    />
  );
}

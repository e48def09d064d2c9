import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import {
  Badge,
  Banner,
  ListRow,
  LoadStatus,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import { getBookingBadge } from '../../components/booking/bookingBadge';
import { BookingSummary } from '../../components/booking/BookingSummary';
import { DayBlock } from '../../components/booking/DayBlock';
import { DecisionPanel, type DecisionHandlers } from '../../components/booking/DecisionPanel';
import { Menu, type MenuItem } from '../../components/Menu';
import { bookingKindLabels, type Booking, type BookingSide } from '../../data/booking/records';
import type { Loadable } from '../../data/loadable';
import { findRequestGroup } from '../../domain/booking/series';
import { formatBookedChildren } from '../../domain/booking/sides';
import { describeStatus } from '../../domain/booking/statusText';
import { dayIn } from '../../domain/time';
import { formatWhen } from '../../domain/timeLabels';

interface BookingScreenProps {
  /** With the clock applied, like `series`. */
  booking: Booking;
  /** Every week of its series in start order; empty for a single booking. */
  series: Loadable<Booking[]>;
  viewer: BookingSide | 'child';
  now: Date;
  links: MenuItem[];
  changes: MenuItem[];
  review: ReactNode;
  decisionHandlers: DecisionHandlers;
  onWithdrawMove: () => Promise<unknown>;
  onOpenWeek: (bookingId: string) => void;
}

export function BookingScreen(props: BookingScreenProps) {
  const { booking, series, viewer, now, links, changes } = props;
  const { start, timeZone, move, note } = booking;
  const isChild = viewer === 'child';
  const statusText = isChild ? null : describeStatus(booking, viewer);
  const weeks = series.data ?? [];
  return (
    <Screen
      title="Booking"
      footer={
        viewer === 'pro' &&
        booking.awaitsPro &&
        series.data && (
          <DecisionPanel
            group={findRequestGroup(booking, weeks)}
            handlers={props.decisionHandlers}
          />
        )
      }
    >
      <Row gap="md">
        <DayBlock day={dayIn(start, timeZone)} />
        <Stack grow gap="xs">
          <Text variant="figure">{bookingKindLabels[booking.kind]}</Text>
          <Badge {...getBookingBadge(booking, now)} />
        </Stack>
      </Row>
      {statusText !== null && <Banner message={statusText} />}
      {move && viewer === 'family' && (
        <Banner
          tone="attention"
          icon={ArrowRightLeft}
          message={`You asked to move this to ${formatWhen(move.start, timeZone)}. You keep the time below until ${booking.proName} confirms.`}
          action={{ label: 'Withdraw the move', onPress: props.onWithdrawMove }}
        />
      )}
      <BookingSummary
        proName={viewer === 'pro' ? undefined : booking.proName}
        parentName={booking.parentName}
        childNames={formatBookedChildren(booking)}
        sessions={[booking]}
        timeZone={timeZone}
        totalCents={isChild ? null : booking.priceCents}
      />
      {note !== '' && !isChild && (
        <Section title="Note">
          <Text selectable>{note}</Text>
        </Section>
      )}
      {props.review}
      {links.length > 0 && <Menu title="Related" items={links} />}
      {changes.length > 0 && <Menu title="Change of plans" items={changes} />}
      <LoadStatus state={series} />
      {weeks.length > 1 && (
        <Section title="Weekly series">
          <Stack gap="none">
            {weeks.map((week) => (
              <ListRow
                key={week.id}
                frame="ruled"
                title={formatWhen(week.start, timeZone)}
                detail={week.id === booking.id ? 'Shown above' : undefined}
                trailing={<Badge {...getBookingBadge(week, now)} />}
                onPress={week.id === booking.id ? undefined : () => props.onOpenWeek(week.id)}
              />
            ))}
          </Stack>
        </Section>
      )}
    </Screen>
  );
}

import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Banner, Button, Card, Facts, Icon, Row, Stack, Text } from '../..';
import { sideLabels } from '../../../data/teams/schedule/records';
import {
  formatArrival,
  formatEventDays,
  formatEventTime,
} from '../../../domain/teams/schedule/eventLabels';
import type { EventView } from '../../../domain/teams/schedule/eventView';
import { isOpen } from '../../../domain/teams/schedule/involvement';
import { KindTile } from '../../calendar/KindTile';
import { renderStatusBadge } from './EventRow';

interface EventSummaryProps {
  view: EventView;
  onDirections: () => unknown;
}

export function EventSummary({ view: { event, now }, onDirections }: EventSummaryProps) {
  const facts = {
    'Arrive by': formatArrival(event),
    'Home or away': event.homeOrAway && sideLabels[event.homeOrAway],
    Uniform: event.uniform,
  };
  return (
    <Stack>
      <Row gap="md">
        <KindTile kind={event.kind} size={56} />
        <Stack grow gap="none">
          <Text variant="figure">{formatEventDays(event)}</Text>
          <Text color="secondary">{formatEventTime(event)}</Text>
        </Stack>
        {renderStatusBadge(event)}
      </Row>
      {event.status === 'cancelled' && (
        <Banner
          tone="error"
          icon={CalendarX}
          message={`This event is cancelled. ${event.lastChange}`}
        />
      )}
      {isOpen(event, now) && Boolean(event.lastChange) && (
        <Banner tone="attention" message={event.lastChange} />
      )}
      {Boolean(event.location) && (
        <Card>
          <Row gap="md">
            <Icon glyph={MapPin} size={20} />
            <Text variant="strong" selectable style={{ flex: 1 }}>
              {event.location}
            </Text>
            <Button label="Directions" look="tinted" small onPress={onDirections} />
          </Row>
        </Card>
      )}
      {Object.values(facts).some(Boolean) && <Facts rows={facts} />}
      {Boolean(event.notes) && <Text selectable>{event.notes}</Text>}
    </Stack>
  );
}

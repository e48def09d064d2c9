import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { FieldDrawing, Icon, Row, Stack, Tappable, Text, type Glyph } from '../..';
import type { AgendaEntry } from '../../../data/calendar/items';
import type { Sport } from '../../../data/sports';
import {
  formatEntryPeople,
  formatEntryTime,
  joinLabels,
} from '../../../domain/calendar/entryLabels';
import { radius, space, useTheme } from '../../../theme';
import { KindTile } from '../KindTile';

interface NextUpCardProps {
  entry: AgendaEntry;
  today: string;
  /** Selects the field drawing in the background. */
  sport: Sport;
  onOpen: (path: string) => void;
}

export function NextUpCard({ entry, today, sport, onOpen }: NextUpCardProps) {
  const { colors } = useTheme();
  const { item } = entry;
  return (
    <Tappable
      onPress={() => onOpen(item.path)}
      style={{
        padding: space.lg,
        gap: space.md,
        borderRadius: radius.sheet,
        overflow: 'hidden',
        backgroundColor: colors.hero,
      }}
    >
      <FieldDrawing sport={sport} opacity={0.1} />
      <Row gap="md">
        <Stack grow gap="none">
          <Text variant="overline" color="accent">
            {item.status === 'requested' ? 'Up next · Not confirmed yet' : 'Up next'}
          </Text>
          <Text variant="figure" color="onHero" numberOfLines={3}>
            {item.title}
          </Text>
        </Stack>
        <KindTile kind={item.kind} />
      </Row>
      <Stack gap="xs">
        <DetailLine icon={Clock} text={formatEntryTime(entry, today)} />
        <DetailLine icon={MapPin} text={item.place} />
        <DetailLine icon={Users} text={formatEntryPeople(entry)} />
        <DetailLine icon={Info} text={joinLabels(item.notes)} />
        <DetailLine icon={TriangleAlert} text={joinLabels(entry.clashes)} />
      </Stack>
    </Tappable>
  );
}

function DetailLine({ icon, text }: { icon: Glyph; text: string }) {
  if (!text) return null;
  return (
    <Row>
      <Icon glyph={icon} size={16} color="onHeroSecondary" />
      <Text color="onHero" numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

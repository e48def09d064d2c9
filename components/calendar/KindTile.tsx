import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Shirt from 'lucide-react-native/icons/shirt';
import Tent from 'lucide-react-native/icons/tent';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import type { Glyph } from '..';
import type { CalendarKind } from '../../data/calendar/items';
import { radius, useTheme } from '../../theme';
import { kindHues } from '../../theme/kindHues';

const glyphs: Record<CalendarKind, Glyph> = {
  practice: TrafficCone,
  game: Shirt,
  tournament: Trophy,
  camp: Tent,
  training: Dumbbell,
  media: Camera,
  tryout: ClipboardCheck,
  program: Flag,
};

export function KindTile({ kind, size = 44 }: { kind: CalendarKind; size?: number }) {
  const Drawing = glyphs[kind];
  const { deep, pale } = kindHues[kind];
  return (
    <View
      aria-hidden
      style={{ padding: size * 0.27, borderRadius: size * 0.3, backgroundColor: pale }}
    >
      <Drawing size={size * 0.46} color={deep} />
    </View>
  );
}

export function KindDot({ kind }: { kind: CalendarKind }) {
  const backgroundColor = kindHues[kind][useTheme().dark ? 'vivid' : 'deep'];
  return <View style={{ width: 7, height: 7, borderRadius: radius.pill, backgroundColor }} />;
}

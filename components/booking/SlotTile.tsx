import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Icon, Row, Tappable, Text } from '..';
import { formatSlotState, type SlotOption } from '../../domain/booking/slotOptions';
import { formatPrice } from '../../domain/cents';
import { minuteMs } from '../../domain/time';
import { formatTime } from '../../domain/timeLabels';
import { radius, space, useTheme } from '../../theme';

interface SlotTileProps {
  slot: SlotOption;
  timeZone: string;
  /** The family calendar conflict, if any. It warns but does not block. */
  clash: string | null;
  selected: boolean;
  onPress: () => void;
}

export function SlotTile({ slot, timeZone, clash, selected, onPress }: SlotTileProps) {
  const { colors } = useTheme();
  const isOpen = slot.state === 'open';
  const restingFill = isOpen ? colors.background : colors.tint;
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={!isOpen}
      onPress={onPress}
      style={{
        flex: 1,
        gap: 2,
        padding: space.md,
        borderRadius: radius.card,
        borderWidth: 1.5,
        borderColor: selected ? colors.strong : colors.line,
        backgroundColor: selected ? colors.wash : restingFill,
      }}
    >
      <Row style={{ justifyContent: 'space-between' }}>
        <Text variant="heading">{formatTime(slot.start, timeZone)}</Text>
        {selected && <Icon glyph={CircleCheck} />}
      </Row>
      <Text variant="detail" color="secondary">
        {(+slot.end - +slot.start) / minuteMs} min · {formatPrice(slot.priceCents)}
      </Text>
      <Text variant="label">{formatSlotState(slot)}</Text>
      {isOpen && clash !== null && (
        <Row gap="xs">
          <Icon glyph={TriangleAlert} size={14} color="error" />
          <Text variant="caption" color="error">
            Calendar clash
          </Text>
        </Row>
      )}
    </Tappable>
  );
}

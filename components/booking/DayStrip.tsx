import { FlatList } from 'react-native';
import { Tappable, Text } from '..';
import { formatDay } from '../../domain/timeLabels';
import { counted } from '../../domain/words';
import { radius, space, useTheme } from '../../theme';

interface DayStripProps {
  days: { day: string; openSlotCount: number }[];
  selectedDay: string;
  onSelect: (day: string) => void;
}

export function DayStrip({ days, selectedDay, onSelect }: DayStripProps) {
  const { colors } = useTheme();
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Day"
      data={days}
      extraData={selectedDay}
      keyExtractor={({ day }) => day}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -space.lg }}
      contentContainerStyle={{ paddingHorizontal: space.lg }}
      renderItem={({ item: { day, openSlotCount } }) => {
        const isSelected = day === selectedDay;
        const captionColor = isSelected ? 'onStrong' : 'secondary';
        return (
          <Tappable
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDay(day)}, ${counted(openSlotCount, 'open time')}`}
            onPress={() => onSelect(day)}
            style={{
              minWidth: 56,
              marginRight: space.sm,
              padding: space.sm,
              alignItems: 'center',
              borderRadius: radius.card,
              backgroundColor: isSelected ? colors.strong : colors.tint,
            }}
          >
            <Text variant="overline" color={captionColor}>
              {formatDay(day, 'weekday')}
            </Text>
            <Text
              variant="figure"
              color={isSelected ? 'onStrong' : 'text'}
              style={openSlotCount === 0 && { textDecorationLine: 'line-through' }}
            >
              {formatDay(day, 'number')}
            </Text>
            <Text variant="caption" color={captionColor}>
              {formatDay(day, 'shortMonth')}
            </Text>
          </Tappable>
        );
      }}
    />
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { range } from '../domain/lists';
import { daysBetween, shiftDay, shiftMonth, weekdayOf } from '../domain/time';
import { formatDay, weekdayNames } from '../domain/timeLabels';
import { radius, touchTarget, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface MonthGridProps {
  /** `YYYY-MM`. */
  month: string;
  onMonthChange: (month: string) => void;
  today: string;
  selected: string | null;
  onSelect: (day: string) => unknown;
  earliest?: string;
  latest?: string;
  /** What is drawn under a day's number, and how it is spoken. */
  markOf?: (day: string) => { drawing: ReactNode; spoken: string } | undefined;
}

const cell = { width: '14.28%' } as const;

export function MonthGrid(props: MonthGridProps) {
  const { month, onMonthChange, today, selected, onSelect, markOf } = props;
  const { earliest = '0000', latest = '9999' } = props;
  const { colors } = useTheme();
  const [first, nextFirst] = [`${month}-01`, `${shiftMonth(month, 1)}-01`];
  const days = range(daysBetween(first, nextFirst)).map((n) => shiftDay(first, n));

  return (
    <Stack gap="sm">
      <Row>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          disabled={first <= earliest}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <Text variant="heading" centered aria-live="polite" style={{ flex: 1 }}>
          {formatDay(first, 'month')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          disabled={nextFirst > latest}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weekdayNames.map((name) => (
          <Text key={name} variant="caption" color="secondary" centered style={cell}>
            {name.slice(0, 3)}
          </Text>
        ))}
      </Row>
      <Row gap="none" wrap>
        {range(weekdayOf(first)).map((blank) => (
          <View key={blank} style={cell} />
        ))}
        {days.map((day) => {
          const mark = markOf?.(day);
          const chosen = day === selected;
          return (
            <Tappable
              key={day}
              aria-label={[formatDay(day), mark?.spoken, chosen && 'selected']
                .filter(Boolean)
                .join(', ')}
              disabled={day < earliest || day > latest}
              onPress={() => onSelect(day)}
              style={{
                ...cell,
                minHeight: touchTarget + 2,
                alignItems: 'center',
                justifyContent: 'center',
                borderRadius: radius.control,
                borderWidth: 1.5,
                borderColor: chosen ? colors.strong : colors.transparent,
                backgroundColor:
                  colors[chosen ? 'wash' : day === today ? 'tintStrong' : 'transparent'],
              }}
            >
              <Text variant={chosen || day === today ? 'strong' : 'body'}>
                {formatDay(day, 'number')}
              </Text>
              {markOf && <View style={{ minHeight: 8 }}>{mark?.drawing}</View>}
            </Tappable>
          );
        })}
      </Row>
    </Stack>
  );
}

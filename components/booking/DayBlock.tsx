import { formatDay } from '../../domain/timeLabels';
import { radius, space, useTheme } from '../../theme';
import { Stack } from '../layout';
import { Text } from '../Text';

/** Month and day number. Hidden from screen readers; the adjacent text has the date. */
export function DayBlock({ day }: { day: string }) {
  const { colors } = useTheme();
  return (
    <Stack
      aria-hidden
      gap="none"
      style={{
        minWidth: 48,
        padding: space.xs + 1,
        alignItems: 'center',
        borderRadius: radius.control,
        backgroundColor: colors.tintStrong,
      }}
    >
      <Text variant="overline">{formatDay(day, 'shortMonth')}</Text>
      <Text variant="figure">{formatDay(day, 'number')}</Text>
    </Stack>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, IconButton, Row, Stack, Text } from '..';
import type { Tally } from '../../data/money/records';
import { formatCents, formatPrice } from '../../domain/cents';
import { hasCollectedBefore, getMonthlyCollected } from '../../domain/money/tally';
import { shiftMonth } from '../../domain/time';
import { formatDay } from '../../domain/timeLabels';
import { radius, useTheme } from '../../theme';

const monthsPerPage = 6;
const maxBarHeight = 72;

/** Short enough to sit over a bar. */
function formatBarLabel(cents: number): string {
  if (cents >= 1_000_000) return `$${Math.round(cents / 100_000)}k`;
  return cents < 50 ? '$0' : formatPrice(Math.round(cents / 100) * 100);
}

const formatMonthAndYear = (month: string) =>
  `${formatDay(month, 'shortMonth')} ${month.slice(0, 4)}`;

export function MonthChart({ tally, thisMonth }: { tally: Tally; thisMonth: string }) {
  const { colors } = useTheme();
  const [pagesBack, setPagesBack] = useState(0);
  const last = shiftMonth(thisMonth, -pagesBack * monthsPerPage);
  const first = shiftMonth(last, 1 - monthsPerPage);
  const months = getMonthlyCollected(tally, last, monthsPerPage);
  const most = Math.max(1, ...months.map(({ cents }) => cents));
  const hasEarlier = hasCollectedBefore(tally, first);
  return (
    <Card>
      <Row gap="xs">
        <Stack grow gap="none">
          <Text variant="strong">Collected by month</Text>
          <Text variant="detail" color="secondary">
            {formatMonthAndYear(first)} – {formatMonthAndYear(last)}
          </Text>
        </Stack>
        {(hasEarlier || pagesBack > 0) && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Earlier months"
              disabled={!hasEarlier}
              onPress={() => setPagesBack(pagesBack + 1)}
            />
            <IconButton
              icon={ChevronRight}
              label="Later months"
              disabled={pagesBack === 0}
              onPress={() => setPagesBack(pagesBack - 1)}
            />
          </>
        )}
      </Row>
      <Row gap="none" style={{ alignItems: 'flex-end' }}>
        {months.map(({ month, cents }) => (
          <Stack
            key={month}
            grow
            gap="xs"
            accessible
            role="img"
            aria-label={`${formatDay(month, 'month')}: ${formatCents(cents)}`}
            style={{ alignItems: 'center' }}
          >
            <Text variant="caption" color={cents > 0 ? 'text' : 'secondary'} numberOfLines={1}>
              {formatBarLabel(cents)}
            </Text>
            <View
              style={{
                width: '64%',
                height: Math.max(3, (cents / most) * maxBarHeight),
                borderRadius: radius.badge,
                backgroundColor:
                  colors[cents === 0 ? 'line' : month === thisMonth ? 'accent' : 'strong'],
              }}
            />
            <Text variant="caption" color="secondary">
              {formatDay(month, 'shortMonth')}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

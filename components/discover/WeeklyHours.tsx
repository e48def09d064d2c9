import { Facts, Loaded, Section, Text } from '..';
import type { Availability } from '../../data/booking/records';
import type { Loadable } from '../../data/loadable';
import { formatPrice } from '../../domain/cents';
import { formatTimeOfDay, formatZoneHint, weekdayNames } from '../../domain/timeLabels';

function formatWindow({ start, end, slotMinutes, capacity, priceCents }: Availability): string {
  const groupSize = capacity === 1 ? 'One to one' : `Group of ${capacity}`;
  const hours = `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
  return `${hours}\n${groupSize} · ${slotMinutes} min · ${formatPrice(priceCents)}`;
}

const formatWeekday = (windows: Availability[], weekday: number) =>
  windows
    .filter((window) => window.weekday === weekday)
    .sort((a, b) => a.start.localeCompare(b.start))
    .map(formatWindow)
    .join('\n');

interface WeeklyHoursProps {
  windows: Loadable<Availability[]>;
  timeZone: string;
}

/** A trainer's weekly availability, on their listing. */
export function WeeklyHours({ windows, timeZone }: WeeklyHoursProps) {
  const zoneHint = formatZoneHint(timeZone);
  return (
    <Section title={zoneHint ? `Weekly hours · ${zoneHint}` : 'Weekly hours'}>
      <Loaded state={windows}>
        {(loaded) =>
          loaded.length === 0 ? (
            <Text color="secondary">No hours are posted yet.</Text>
          ) : (
            <Facts
              rows={Object.fromEntries(
                weekdayNames.map((name, weekday) => [name, formatWeekday(loaded, weekday)]),
              )}
            />
          )
        }
      </Loaded>
    </Section>
  );
}

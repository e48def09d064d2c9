import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import {
  Banner,
  EmptyState,
  LoadStatus,
  MonthGrid,
  Row,
  Section,
  Sheet,
  Stack,
  SwitchRow,
} from '..';
import type { Loadable } from '../../data/loadable';
import type { DayRange } from '../../domain/booking/days';
import type { SlotOption } from '../../domain/booking/slotOptions';
import type { Slot } from '../../domain/booking/slots';
import { chunked, grouped } from '../../domain/lists';
import { formatDay, formatTime } from '../../domain/timeLabels';
import { DayStrip } from './DayStrip';
import { SlotTile } from './SlotTile';

export interface SlotPickerProps {
  timeZone: string;
  bookableDays: DayRange;
  /** The first day that `slots` covers. */
  firstDay: string;
  slots: Loadable<SlotOption[]>;
  selectedSlot: SlotOption | undefined;
  getClash: (slot: Slot) => string | null;
  hasSeatAlert: (slot: Slot) => boolean;
  onSelectStart: (start: Date | null) => void;
  onJumpToDay: (day: string) => void;
  onSetSeatAlert: (slot: Slot, on: boolean) => Promise<unknown>;
}

export function SlotPicker(props: SlotPickerProps) {
  const { slots, firstDay, bookableDays, selectedSlot, onSelectStart, onJumpToDay } = props;
  const [tappedDay, setTappedDay] = useState(selectedSlot?.day);
  const [calendarMonth, setCalendarMonth] = useState<string | null>(null);

  const slotsByDay = grouped(slots.data ?? [], (slot) => slot.day);
  const days = [...slotsByDay].map(([day, daySlots]) => ({
    day,
    openSlotCount: daySlots.filter((slot) => slot.state === 'open').length,
  }));
  const shownDay = tappedDay && slotsByDay.has(tappedDay) ? tappedDay : days[0]?.day;

  function showDay(day: string) {
    setTappedDay(day);
    onSelectStart(null);
  }

  function jumpToDay(day: string) {
    setCalendarMonth(null);
    onJumpToDay(day);
    showDay(day);
  }

  return (
    <>
      <Section
        title="Day"
        link={{ label: 'Pick a date', onPress: () => setCalendarMonth(firstDay.slice(0, 7)) }}
      >
        <LoadStatus state={slots} />
        {shownDay !== undefined && (
          <DayStrip key={firstDay} days={days} selectedDay={shownDay} onSelect={showDay} />
        )}
        {slots.data?.length === 0 && (
          <EmptyState
            icon={CalendarX}
            title="No times on offer"
            message={`There are no sessions in the weeks from ${formatDay(firstDay, 'date')}. Pick another date, or message the trainer.`}
          />
        )}
      </Section>
      {shownDay !== undefined && (
        <>
          {tappedDay !== undefined && tappedDay !== shownDay && (
            <Banner message={`There are no sessions on ${formatDay(tappedDay)}.`} />
          )}
          <DaySlots {...props} day={shownDay} daySlots={slotsByDay.get(shownDay) ?? []} />
        </>
      )}
      {calendarMonth !== null && (
        <Sheet title="Pick a date" onClose={() => setCalendarMonth(null)}>
          <MonthGrid
            month={calendarMonth}
            onMonthChange={setCalendarMonth}
            today={bookableDays.first}
            earliest={bookableDays.first}
            latest={bookableDays.last}
            selected={shownDay ?? null}
            onSelect={jumpToDay}
          />
        </Sheet>
      )}
    </>
  );
}

function DaySlots(props: SlotPickerProps & { day: string; daySlots: SlotOption[] }) {
  const { day, daySlots, timeZone, selectedSlot, getClash } = props;
  const fullSlots = daySlots.filter((slot) => slot.state === 'full');
  const selectedClash = selectedSlot ? getClash(selectedSlot) : null;
  return (
    <>
      <Section title={formatDay(day)}>
        <Stack gap="sm" role="radiogroup" aria-label="Time">
          {chunked(daySlots, 2).map((rowSlots, rowIndex) => (
            <Row key={rowIndex} style={{ alignItems: 'stretch' }}>
              {rowSlots.map((slot) => (
                <Row grow key={+slot.start} style={{ alignItems: 'stretch' }}>
                  <SlotTile
                    slot={slot}
                    timeZone={timeZone}
                    clash={getClash(slot)}
                    selected={slot === selectedSlot}
                    onPress={() => props.onSelectStart(slot.start)}
                  />
                </Row>
              ))}
              {rowSlots.length === 1 && <Stack grow />}
            </Row>
          ))}
        </Stack>
        {selectedClash !== null && (
          <Banner tone="attention" icon={TriangleAlert} message={`${selectedClash}.`} />
        )}
        {selectedSlot && <Banner icon={MapPin} message={describeSlot(selectedSlot)} />}
      </Section>
      {fullSlots.length > 0 && (
        <Section title="Seat alerts">
          {fullSlots.map((slot) => (
            <SwitchRow
              key={+slot.start}
              label={`Tell me if ${formatTime(slot.start, timeZone)} opens up`}
              value={props.hasSeatAlert(slot)}
              onChange={(on) => props.onSetSeatAlert(slot, on)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function describeSlot({ capacity, place }: Slot): string {
  const size = capacity === 1 ? 'One-to-one session' : `Group of up to ${capacity}`;
  return place ? `${size} at ${place}` : size;
}
